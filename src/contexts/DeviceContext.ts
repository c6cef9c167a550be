import {createContext} from 'react';
import type {Device} from '../device/types';
import {useRequired} from './required';

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = () => useRequired(DeviceContext);
