@font-face {
  font-family: Lexend;
  font-weight: 400;
  src: url('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf');
}

@font-face {
  font-family: Lexend;
  font-weight: 500;
  src: url('@expo-google-fonts/lexend/500Medium/Lexend_500Medium.ttf');
}

@font-face {
  font-family: Lexend;
  font-weight: 600;
  src: url('@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf');
}

@font-face {
  font-family: Lexend;
  font-weight: 700;
  src: url('@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
}

:root {
  --control-height: 42px;
  --small-control-height: 34px;
  --field-font-size: 14px;
  color-scheme: light dark;
}

@media (pointer: coarse) {
  :root {
    --control-height: 48px;
    --small-control-height: 44px;
    /* Safari on iOS zooms into a field with smaller text. */
    --field-font-size: 16px;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  scrollbar-width: thin;
}

body {
  background: var(--canvas);
  color: var(--text-primary);
  font:
    400 14px/20px Lexend,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

button,
input,
select {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button:enabled,
select:enabled {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 1px;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.secondary-text {
  color: var(--text-secondary);
}

.metadata {
  color: var(--text-tertiary);
  font-size: 12px;
  line-height: 16px;
}

.error-text {
  color: var(--destructive);
}

.section-heading {
  color: var(--text-tertiary);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 1px;
  text-transform: uppercase;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
