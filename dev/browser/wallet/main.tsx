import '../../../console/app.css';
import './wallet.css';
import {ApiProvider} from '@reduxjs/toolkit/query/react';
import {createRoot} from 'react-dom/client';
import {devApi} from '../panel/devApi';
import {Wallet} from './Wallet';

createRoot(document.getElementById('root') as HTMLElement).render(
  <ApiProvider api={devApi}>
    <Wallet paymentId={window.location.pathname.split('/').at(-1) ?? ''} />
  </ApiProvider>,
);
