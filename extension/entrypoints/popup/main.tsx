import { sendMessage } from '../../messages';
import { renderPage } from '../../ui/renderPage';
import { Popup } from './Popup';
import './popup.css';
import './lists.css';

renderPage(<Popup />);
void sendMessage('syncNow');
