import type { Language } from '@shared/language';

interface Invitation {
  by: string;
  organisation: string;
  appUrl: string;
}

export const invitationMail = ({ by, organisation, appUrl }: Invitation, language: Language) =>
  ({
    en: {
      subject: `You have been added to the switchboard of ${organisation}`,
      text: `${by} has added you to Luuri, the switchboard of ${organisation}.\n\nSign in with this e-mail address in the Luuri app, or in a browser at\n${appUrl}\n\nYou need no password: a code is sent to you each time.\n`,
    },
    fi: {
      subject: `${organisation}: sinut on lisätty puhelinvaihteeseen`,
      text: `${by} (${organisation}) on lisännyt sinut Luuri-puhelinvaihteeseen.\n\nKirjaudu tällä sähköpostiosoitteella Luuri-sovellukseen tai selaimessa osoitteeseen\n${appUrl}\n\nSalasanaa ei tarvita, sillä saat kirjautumiskoodin sähköpostiisi.\n`,
    },
    sv: {
      subject: `Du har lagts till i växeln hos ${organisation}`,
      text: `${by} har lagt till dig i Luuri, växeln hos ${organisation}.\n\nLogga in med den här e-postadressen i Luuri-appen eller i en webbläsare på\n${appUrl}\n\nDu behöver inget lösenord: du får en kod per e-post.\n`,
    },
  })[language];
