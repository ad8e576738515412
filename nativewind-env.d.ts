/// <reference types="nativewind/types" />

declare module '*.css';

// The package ships an empty declaration file for this entry.
declare module 'nativewind/preset' {
  const preset: Partial<import('tailwindcss').Config>;
  export default preset;
}
