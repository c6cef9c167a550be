import React from 'react';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {phone} from './src/device/phone';

AppRegistry.registerComponent(name, () => () => <App device={phone} />);
