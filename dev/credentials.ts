// Development values. A deployment sets its own secrets and has no demo account.
export const DEMO_CREDENTIALS = { email: 'demo@picostrails.example', password: 'picos-trails-demo' };

export const JWT_SECRET = 'development-only-jwt-secret-0123456789';
export const CONSUMER_API_KEY = 'development-only-consumer-key';
export const BACK_OFFICE_API_KEY = 'development-only-back-office-key';
