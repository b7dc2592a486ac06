import '../../../console/app.css';
import './layout.css';
import './parts.css';
import {ApiProvider} from '@reduxjs/toolkit/query/react';
import {createRoot} from 'react-dom/client';
import {lightTheme} from '../../../src/utils/theme';
import {devApi} from './devApi';
import {Panel} from './Panel';

for (const [name, colour] of Object.entries(lightTheme.colors)) {
  document.documentElement.style.setProperty(`--${name}`, colour);
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <ApiProvider api={devApi}>
    <Panel />
  </ApiProvider>,
);
