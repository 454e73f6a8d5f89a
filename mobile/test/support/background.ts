// As the libraries do: a task is defined as the script loads, and runs only while registered.
const defined = new Map()
export const registered = new Map()

export const BackgroundTaskResult = { Success: 1, Failed: 2 }
export const defineTask = (name, task) => defined.set(name, task)
export const unregisterTaskAsync = async (name) => void registered.delete(name)

export async function registerTaskAsync(name, { minimumInterval = 12 * 60 } = {}) {
  if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`)
  registered.set(name, minimumInterval)
}

export const wakeApp = () =>
  Promise.all([...registered.keys()].map((name) => defined.get(name)({})))
