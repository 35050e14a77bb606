// The entry point of `npm run unit:<name>`. Prints each result as one JSON line.
import { loadEnvironment } from '../config/environment';
import { runMain } from '../helpers/runMain';
import { changeAddOnsScript } from './changeAddOns';
import { createUnitScript } from './createUnit';
import { replaceSecretScript } from './replaceSecret';

const SCRIPTS_BY_NAME = new Map([
  ['create', createUnitScript],
  ['add-ons', changeAddOnsScript],
  ['replace-secret', replaceSecretScript],
]);

runMain(async () => {
  const [scriptName = '', ...args] = process.argv.slice(2);
  const runScript = SCRIPTS_BY_NAME.get(scriptName);
  if (!runScript) {
    throw new Error(`No script is named "${scriptName}"`);
  }
  for await (const result of runScript(args, loadEnvironment())) {
    console.log(JSON.stringify(result));
  }
});
