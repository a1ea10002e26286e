import { use } from 'react';
import { AppThemeContext } from '../../context/AppThemeContext';
import type { Theme } from '../../styles/theme';

export function useAppTheme(): Theme {
  return use(AppThemeContext);
}

/** Returns the style sheet that `defineStyles` declared, for the current theme. */
export function useStyles<Styles>(getStyles: (theme: Theme) => Styles): Styles {
  return getStyles(useAppTheme());
}
