import { OPERATOR } from '../scene.js';

export default {
  'GET /drivers': [OPERATOR],
  'POST /drivers/:id/approval': [OPERATOR, { approved: true }],
  'GET /board': [OPERATOR],
  'GET /board/:id': [OPERATOR],
  'POST /board/:id/acknowledge': [OPERATOR],
};
