import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns the prefix of every key that holds data of `userId`. */
export function getUserKeyPrefix(userId: string): string {
  return `user/${userId}/`;
}

function parseJson<Value>(json: string | null): Value | undefined {
  try {
    return json === null ? undefined : (JSON.parse(json) as Value);
  } catch {
    return undefined;
  }
}

/** Returns undefined when `key` is missing or its value is not valid JSON. */
export async function readJson<Value>(key: string): Promise<Value | undefined> {
  return parseJson<Value>(await AsyncStorage.getItem(key));
}

export async function writeJson(key: string, value: unknown): Promise<void> {
  await AsyncStorage.setItem(key, JSON.stringify(value));
}

async function getKeysByPrefix(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns the valid JSON values under `prefix`, keyed by the remainder of their storage keys. */
export async function readJsonByPrefix<Value>(prefix: string): Promise<Map<string, Value>> {
  const keys = await getKeysByPrefix(prefix);
  const values = new Map<string, Value>();
  for (const [key, json] of keys.length > 0 ? await AsyncStorage.multiGet(keys) : []) {
    const value = parseJson<Value>(json);
    if (value !== undefined) {
      values.set(key.slice(prefix.length), value);
    }
  }
  return values;
}

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}

export async function removeByPrefix(prefix: string): Promise<void> {
  await removeKeys(await getKeysByPrefix(prefix));
}
