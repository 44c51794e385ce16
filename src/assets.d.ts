declare module '*.jpg' {
  const source: import('react-native').ImageRequireSource;
  export default source;
}
