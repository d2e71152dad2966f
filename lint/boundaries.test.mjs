import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { configs as typescript } from 'typescript-eslint';
import { APP, ROOT } from './paths.mjs';

const eslint = new ESLint({
  cwd: ROOT,
  // The boundaries need no types, and the files below do not exist.
  overrideConfig: typescript.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ruleId.includes('no-restricted'),
});

async function complaints(file, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath: `${APP}/features/${file}` });
  return messages.map(({ message }) => message).join('\n');
}

const refuses = (title, file, code, reason) =>
  test(title, async () => assert.match(await complaints(file, code), reason));

const allows = (title, file, code) =>
  test(title, async () => assert.equal(await complaints(file, code), ''));

const RULE = 'hiking/utils/example.ts';
const SERVICE = 'hiking/services/example.ts';
const COMPONENT = 'hiking/components/example.tsx';
const ADAPTER = 'shared/adapters/example.ts';

const LOCATION = "import * as Location from 'expo-location';";
refuses('a rule cannot import a device library', RULE, LOCATION, /in an adapter/);
refuses('a service cannot import a device library', SERVICE, LOCATION, /in an adapter/);
refuses('a component cannot import a device library', COMPONENT, LOCATION, /in an adapter/);
allows('an adapter imports its device library', ADAPTER, LOCATION);
refuses(
  'a new library is refused until it is listed',
  COMPONENT,
  "import 'react-native-torch';",
  /list it/,
);
refuses(
  'a component cannot reach the device through React Native',
  COMPONENT,
  "import { Linking } from 'react-native';",
  /through an adapter/,
);
refuses(
  'a service cannot draw',
  SERVICE,
  "import { View } from 'react-native';",
  /React in components/,
);
refuses(
  'a service cannot make its own HTTP client',
  SERVICE,
  "import axios from 'axios';",
  /backend adapter/,
);

refuses('a rule cannot read the clock', RULE, 'Date.now();', /clock adapter/);
refuses('a component cannot make today’s date', COMPONENT, 'new Date();', /clock adapter/);
refuses('another adapter cannot read the clock', ADAPTER, 'Date.now();', /clock adapter/);
refuses(
  'date-fns is no way round to the clock',
  RULE,
  "import { isToday } from 'date-fns/isToday';",
  /reads the clock/,
);
allows('the clock adapter reads the clock', 'shared/adapters/clock.ts', 'Date.now();');
allows('a rule makes a date from a time that it was given', RULE, 'new Date(0);');

const SAVE = "import { save } from '@/features/shared';";
refuses('a rule cannot write to storage', RULE, SAVE, /are pure/);
allows('a service writes to storage', SERVICE, SAVE);
refuses(
  'a rule cannot call a service of another feature',
  RULE,
  "import { verifyEntitlement } from '@/features/pro';",
  /are pure/,
);
refuses(
  'a rule cannot import the file of a service',
  RULE,
  "import '@/features/shared/services/database-service';",
  /are pure/,
);
refuses(
  'a relative path is no way round to a service',
  RULE,
  "import { save } from '../../shared';",
  /index as/,
);
allows(
  'a rule imports constants and schemas through an index',
  RULE,
  "import { HOUR_MS, sqlBoolean } from '@/features/shared';",
);

refuses(
  'a feature cannot use a control that takes a second tap',
  COMPONENT,
  "import { Button } from 'react-native-paper';",
  /second tap/,
);
