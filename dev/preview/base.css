@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f3f5f9, #0e121b);
  --surface: light-dark(#fff, #181e2a);
  --surface-muted: light-dark(#e9edf4, #242c3b);
  --border: light-dark(#dfe5ee, #2b3444);
  --text: light-dark(#131e30, #ebeff5);
  --text-muted: light-dark(#58687d, #97a4b7);
  --primary: light-dark(#1e58d6, #79a5ff);
  --primary-soft: light-dark(#e6edfc, #1a2a4d);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px Roboto,
    sans-serif;
}

#root {
  display: flex;
  height: 100dvh;
}

.icon {
  font: 18px/1 Ionicons;
}
