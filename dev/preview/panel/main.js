import { createRoot } from 'react-dom/client';

import Preview from './Preview';
import './panel.css';

createRoot(document.getElementById('root')).render(<Preview />);
