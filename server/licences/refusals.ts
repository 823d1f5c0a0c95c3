import { Refusal } from '../http/refusal';

export const noFreeLicence = () =>
  new Refusal(409, 'no_free_licence', {
    en: 'There is no free licence. Take one back from another member, or ask your operator for more.',
    fi: 'Vapaita lisenssejä ei ole. Vapauta toisen jäsenen lisenssi tai pyydä lisää operaattoriltasi.',
    sv: 'Det finns ingen ledig licens. Frigör en annan medlems licens eller be din operatör om fler.',
  });

export const licenceTaken = () =>
  new Refusal(409, 'licence_taken', {
    en: 'Another member holds this licence. Take it back from them first.',
    fi: 'Lisenssi on jo toisella jäsenellä. Vapauta se ensin.',
    sv: 'En annan medlem har den här licensen. Frigör den först.',
  });

export const lastAdministrator = () =>
  new Refusal(409, 'last_admin', {
    en: 'The organisation needs an administrator with a licence. Make someone else one first.',
    fi: 'Organisaatiolla on oltava pääkäyttäjä, jolla on lisenssi. Tee ensin jostakusta toisesta pääkäyttäjä.',
    sv: 'Organisationen måste ha en administratör med licens. Gör först någon annan till administratör.',
  });
