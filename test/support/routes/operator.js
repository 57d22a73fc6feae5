import { DRIVERS, OPERATOR } from '../scene.js';

const papers = { insurance: '2040-01-31' };

export default {
  'GET /drivers': [OPERATOR],
  'POST /drivers/:id/approval': [OPERATOR, { approved: true }],
  'GET /drivers/:id': [OPERATOR],
  'PATCH /drivers/:id': [OPERATOR, { licenceNumber: 'VTC-2', papers }],
  'POST /drivers/:id/suspension': [OPERATOR, { suspended: false }],
  'PATCH /me/papers': [DRIVERS, papers],
  'GET /board': [OPERATOR],
  'GET /board/:id': [OPERATOR],
  'GET /fleet': [OPERATOR],
};
