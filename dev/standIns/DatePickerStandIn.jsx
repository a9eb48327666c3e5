export default function DatePickerStandIn() {
  return null;
}
