export const PROJECT_ID = 'demo-packhorn';

const PORT_NAMES = [
  'app',
  'auth',
  'firestore',
  'firestoreWebsocket',
  'functions',
  'hosting',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'smtp',
  'inbox',
  'notifications',
] as const;

export interface Addresses {
  host: string;
  ports: Record<(typeof PORT_NAMES)[number], number>;
  urls: Record<(typeof PORT_NAMES)[number], string>;
}

/** Every port follows from the app's, so the app finds the servers from its own address. */
export function getAddresses(host: string, basePort: number): Addresses {
  const entries = PORT_NAMES.map((name, index) => [name, basePort + index] as const);
  return {
    host,
    ports: Object.fromEntries(entries) as Addresses['ports'],
    urls: Object.fromEntries(
      entries.map(([name, port]) => [name, `http://${host}:${port}`]),
    ) as Addresses['urls'],
  };
}
