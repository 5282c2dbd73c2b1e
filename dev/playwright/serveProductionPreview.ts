import {getE2ePorts} from '../commands/ports';
import {
  getProductionPreviewPort,
  startProductionPreview,
} from './productionPreview';

startProductionPreview(getProductionPreviewPort(), getE2ePorts().api);
