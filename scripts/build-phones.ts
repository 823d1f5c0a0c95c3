import { exportApp } from './export-app';

// Metro's cache would keep an earlier EXPO_PUBLIC_API_URL. Hermes has no compiler for Linux on Arm.
const onArmLinux = process.platform === 'linux' && process.arch === 'arm64';
exportApp(['ios', 'android'], 'dist/phones', ['--clear', ...(onArmLinux ? ['--no-bytecode'] : [])]);
