export const DEV_ASK_PORT = 8787;
