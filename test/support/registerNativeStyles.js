import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

let css;

/** Makes `className` take effect in the current test, with the CSS that Metro compiles. */
export function registerNativeStyles() {
  css ??= execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      cwd: path.resolve(__dirname, '../..'),
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}
