import { renderPage } from '../../ui/renderPage';
import { ImportPage } from './ImportPage';
import './import.css';

renderPage(<ImportPage />);
