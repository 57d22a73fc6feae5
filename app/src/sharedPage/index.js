// What a trip's link opens. It must show on a mountain signal, so it is built apart from the app, with
// Preact standing in for React, and may import only code that needs neither React Native nor Luxon.
import { createRoot } from 'react-dom/client';
import { SharedPage } from './SharedPage';

const [, , token] = window.location.pathname.split('/');
createRoot(document.getElementById('page')).render(<SharedPage token={token} />);
