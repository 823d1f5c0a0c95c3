import { button as everyButton } from './call-helpers';

/** Pages lower in the stack stay mounted, and the one in view comes last. */
export const button = (page, name) => everyButton(page, name).last();
export const textbox = (page, name) => page.getByRole('textbox', { name, exact: true }).last();

/** `keys` maps a digit to a target's type and record. */
export async function addMenu(admin, name, keys) {
  const greeting = await admin.post('/messages', { name: `${name} greeting`, text: `This is ${name}.` });
  const options = Object.entries(keys).map(([digit, [targetType, target]]) => ({
    digit,
    targetType,
    targetId: target?.id,
  }));
  return admin.post('/menus', { name, greetingMessageId: greeting.id, options });
}
