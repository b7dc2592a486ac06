/** What the bundler makes of the picture. react-native-ratings types it as a string. */
declare const source: string;
export default source;
