import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { Root } from './app/root';
import { loadDevice } from './lib/device/load-device';
import { createServices } from './lib/services';

// In a browser the app is served by the server that it talks to.
const apiUrl = Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the address of Luuri's server before building the app.");

void preventAutoHideAsync();
const services = loadDevice().then((device) => createServices(apiUrl, device));

registerRootComponent(() => createElement(Root, { services }));
