export default function SealedPageStandIn() {
  return null;
}
