import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {z} from 'zod';
import {createServer, type Server} from '../functions/src/core/server';
import {word} from '../src/i18n/createI18n';
import {describeIssue} from '../src/i18n/describeIssue';
import {isErrorKey} from '../src/i18n/resources';
import {i18n, printOutcome} from './terminal';

const setting = z.string().min(1);

const settingsSchema = z
  .object({
    FIREBASE_PROJECT_ID: setting,
    FIREBASE_API_KEY: setting,
    PANEL_URL: z.url(),
    FIRESTORE_EMULATOR_HOST: setting.optional(),
    FIREBASE_AUTH_EMULATOR_HOST: setting.optional(),
  })
  .refine(given => !given.FIRESTORE_EMULATOR_HOST === !given.FIREBASE_AUTH_EMULATOR_HOST, {
    path: ['FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST'],
    message: 'Set both or neither.',
  });

function parse<T>(schema: z.ZodType<T>, given: object, prefix: string, usage: string): T {
  const parsed = schema.safeParse({...given}, {error: issue => describeIssue(issue, i18n.t)});
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(
    ({path, message}) =>
      `${prefix}${path.join()}: ${isErrorKey(message) ? word(i18n, message) : message}`,
  );
  throw new Error([...problems, `Usage: npm run ${usage} --settings FILE`].join('\n'));
}

interface Command<Options extends z.ZodObject> {
  usage: string;
  options: Options;
  /** Resolves to what the operator is told. */
  run(server: Server, options: z.output<Options>): Promise<string>;
}

async function execute<Options extends z.ZodObject>(command: Command<Options>): Promise<string> {
  const names = [...Object.keys(command.options.shape), 'settings'];
  const {values} = parseArgs({
    options: Object.fromEntries(names.map(name => [name, {type: 'string'} as const])),
  });
  const options = parse(command.options, values, '--', command.usage) as z.output<Options>;
  if (values.settings) process.loadEnvFile(resolve(process.env.INIT_CWD ?? '.', values.settings));
  const settings = parse(settingsSchema, process.env, '', command.usage);

  const app = initializeApp({projectId: settings.FIREBASE_PROJECT_ID});
  const authHost = settings.FIREBASE_AUTH_EMULATOR_HOST;
  const identity = {
    apiKey: settings.FIREBASE_API_KEY,
    panelUrl: settings.PANEL_URL,
    origin: authHost && `http://${authHost}`,
  };
  return command.run(createServer(app, {identity}), options).finally(() => deleteApp(app));
}

/** Runs the server's own code against the project that the settings name. */
export function operatorCommand<Options extends z.ZodObject>(command: Command<Options>): void {
  printOutcome(execute(command));
}
