export async function openReturns() {
  return {};
}
