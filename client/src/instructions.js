export async function openInstructions() {
  return {};
}
