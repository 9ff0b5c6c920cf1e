// NativeWind runs Tailwind with the configuration that it finds in the working directory.
export { default } from '../tailwind.config';
