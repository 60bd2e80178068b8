export async function openCustomers() {
  return {};
}
