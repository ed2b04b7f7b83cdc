import '../global.css';
import './preview.css';
import { registerRootComponent } from 'expo';
import App from '../app/App';
import { createPreviewServices } from './preview/createPreviewServices';
import { loadSampleData } from './sample/loadSampleData';
import { showScenarioLinks } from './showScenarioLinks';
import { simulateFontScale } from './simulateFontScale';

async function startPreview() {
  const query = Object.fromEntries(new URLSearchParams(window.location.search));
  const services = await createPreviewServices({
    cameraPermission: query.camera,
    contactsPermission: query.contacts,
    recognizer: query.recognizer,
  });
  if ('sample' in query)
    await loadSampleData(
      services,
      Number(query.extraContacts ?? 0),
      Number(query.extraApplications ?? 0),
    );
  if (query.fontScale > 1) simulateFontScale(Number(query.fontScale));
  showScenarioLinks();
  registerRootComponent(() => <App services={services} />);
}

startPreview();
