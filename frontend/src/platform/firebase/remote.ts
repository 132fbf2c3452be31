/** The state of data that comes from the server. `data` is defined exactly when `status` is `ready`. */
export interface Remote<T> {
  status: 'loading' | 'offline' | 'error' | 'ready';
  data: T | undefined;
  /** True while `data` is a copy that the server has not confirmed. */
  isStale: boolean;
  error: unknown;
  retry: () => void;
}

export const LOADING_REMOTE: Remote<never> = {
  status: 'loading',
  data: undefined,
  isStale: false,
  error: null,
  retry: () => {},
};

export function mapRemote<T, Result>(remote: Remote<T>, transform: (data: T) => Result): Remote<Result> {
  return { ...remote, data: remote.data === undefined ? undefined : transform(remote.data) };
}

/** Returns `dependent` once `prerequisite` is ready, and the state of `prerequisite` until then. */
export function chainRemote<T>(prerequisite: Remote<unknown>, dependent: Remote<T>): Remote<T> {
  return prerequisite.status === 'ready' ? dependent : { ...prerequisite, data: undefined };
}
