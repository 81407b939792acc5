export interface Messaging {}
