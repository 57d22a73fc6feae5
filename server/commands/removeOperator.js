import { setOperator } from './operator.js';

export async function run([typed]) {
  const email = await setOperator(typed, { remove: true });
  console.log(`${email} is no longer an operator, and has been signed out.`);
}
