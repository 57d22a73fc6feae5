import { SIGNED_IN } from '../scene.js';

export default {
  'POST /notifications/seen': [SIGNED_IN, { ids: [] }],
};
