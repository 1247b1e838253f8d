const {palettes} = require('./contract/src/colours');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.tsx', './dev/browser/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light).map(role => [role, `var(--${role})`]),
      ),
    },
    extend: {
      // Outside `extend`, it would lose to NativeWind's system font on phones.
      fontFamily: {sans: ['Poppins', 'system-ui', 'sans-serif']},
      maxWidth: {page: '450px'},
    },
  },
};
