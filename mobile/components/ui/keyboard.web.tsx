// A browser moves the page for the keyboard itself, which keeps Reanimated out of the web build.
export { ScrollView as KeyboardScroll, View as KeyboardAvoider } from 'react-native';
