export async function openCheckout() {
  return {};
}
