export interface NetworkMonitor {
  /** True means only that a network is connected; an acknowledgement is the only proof of delivery. */
  isConnected(): Promise<boolean>;
  subscribe(onChange: (isConnected: boolean) => void): void;
}
