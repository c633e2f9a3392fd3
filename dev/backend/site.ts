/** Stands in for the settings that only a real operator can give. */
export const DEV_SITE = {
  secret: "a secret for development and tests",
  operator: { name: "Copita (development)", email: "contact@example.com" },
  proxyCount: 0,
};
