const executorsByName = new Map();

export function defineTask(name, executor) {
  executorsByName.set(name, executor);
}

export const isTaskDefined = (name) => executorsByName.has(name);

/** Delivers an event as the system does. */
export async function runTask(name, data, error = null) {
  if (!isTaskDefined(name)) throw new Error(`Task "${name}" is not defined; the system would unregister it.`);
  return executorsByName.get(name)({ data, error, executionInfo: { taskName: name } });
}
