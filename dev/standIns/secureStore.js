export function createSecureStoreStandIn(phone) {
  return {
    getItem: async (key) => phone.getState().secureItems[key] ?? null,
    setItem: async (key, value) =>
      phone.setState({ secureItems: { ...phone.getState().secureItems, [key]: value } }),
  };
}
