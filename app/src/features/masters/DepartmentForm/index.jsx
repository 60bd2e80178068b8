import { departmentSchema } from '@pos/domain/masterSchemas';
import { Column, FormError, SubmitButton } from '../../../components';
import { client } from '../../../stores';
import { useMasterForm } from '../useMasterForm';
import DepartmentFields, { BLANK_DEPARTMENT } from './DepartmentFields';

/** Adds a department, inside a Screen or a Sheet. The device's masters are synced before `onSaved(department)`. */
export default function DepartmentForm({ onSaved }) {
  const form = useMasterForm({
    kind: 'departments',
    schema: departmentSchema,
    blank: BLANK_DEPARTMENT,
    async onSaved(department) {
      await Promise.allSettled([client.sync.run()]);
      onSaved(department);
    },
  });
  return (
    <Column gap="md">
      <DepartmentFields form={form} />
      <FormError form={form} />
      <SubmitButton form={form} />
    </Column>
  );
}
