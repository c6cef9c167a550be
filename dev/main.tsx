import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {createRig} from './rig/rig';
import {RigPanel} from './rig/RigPanel';

const mount = (id: string, content: ReactNode) =>
  createRoot(document.getElementById(id) as HTMLElement).render(content);

window.rig = createRig();
mount('app', <App device={window.rig.device} />);
mount('panel', <RigPanel rig={window.rig} />);
