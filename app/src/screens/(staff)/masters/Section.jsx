import { Divider, Text } from '../../../components';

/** Begins a group of fields in a long form. */
export default function Section({ title }) {
  return (
    <>
      <Divider />
      <Text role="heading" aria-level={3} variant="strong" color="title">
        {title}
      </Text>
    </>
  );
}
