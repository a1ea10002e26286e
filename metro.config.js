const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// toastify-react-native optionally requires ten icon sets for its default toast, which the app does not show.
// Excluding them keeps their fonts out of the app.
const UNUSED_ICON_SETS =
  /vector-icons[\\/](AntDesign|Entypo|Feather|FontAwesome5?|Ionicons|MaterialIcons|Octicons|SimpleLineIcons)\.js$/;
config.resolver.blockList = [config.resolver.blockList, UNUSED_ICON_SETS].flat();

module.exports = config;
