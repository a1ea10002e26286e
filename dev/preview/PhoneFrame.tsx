import type { CSSProperties, ReactElement } from 'react';

const MAX_PHONE_WINDOW_WIDTH = 600;

const PAGE_STYLE: CSSProperties = { flex: 1, display: 'grid', placeItems: 'center', background: '#dee2e6' };
const PHONE_STYLE: CSSProperties = {
  width: 390,
  height: 'min(844px, 96vh)',
  border: 0,
  borderRadius: 28,
  boxShadow: '0 16px 48px #00000033',
};

/** A wide window shows the app at phone size, unless the URL has `frame=off`. */
export function shouldShowPhoneFrame(parameters: URLSearchParams): boolean {
  return window.innerWidth > MAX_PHONE_WINDOW_WIDTH && parameters.get('frame') !== 'off';
}

/** Loads the preview in an iframe, so that the app measures a phone-sized window. */
export function PhoneFrame(): ReactElement {
  const url = new URL(window.location.href);
  url.searchParams.set('frame', 'off');
  return (
    <div style={PAGE_STYLE}>
      <iframe title="Branchline" src={url.href} style={PHONE_STYLE} />
    </div>
  );
}
