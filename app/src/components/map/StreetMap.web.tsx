// Importing react-native-maps blanks a web page.
export { DrawnMap as StreetMap } from './DrawnMap';
