export interface PickedContact {
  name: string;
  phone: string;
  email: string;
  address: string;
}

export interface Contacts {
  pickContact(): Promise<PickedContact | 'cancelled' | 'denied'>;
}
