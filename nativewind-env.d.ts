/// <reference types="nativewind/types" />

declare module '*.css';

// The package ships an empty declaration file for this entry.
declare module 'nativewind/preset' {
  import type { Config } from 'tailwindcss';

  const preset: Partial<Config>;
  export default preset;
}
