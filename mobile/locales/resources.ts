import enAccount from './en/account';
import enBenefits from './en/benefits';
import enCommon from './en/common';
import enConsole from './en/console';
import enDocument from './en/document';
import enHandOver from './en/handOver';
import enHome from './en/home';
import enLock from './en/lock';
import enPeople from './en/people';
import enPulse from './en/pulse';
import enQueue from './en/queue';
import enReports from './en/reports';
import enShell from './en/shell';
import enSurveys from './en/surveys';
import enTraining from './en/training';
import enVerify from './en/verify';
import ukAccount from './uk/account';
import ukBenefits from './uk/benefits';
import ukCommon from './uk/common';
import ukConsole from './uk/console';
import ukDocument from './uk/document';
import ukHandOver from './uk/handOver';
import ukHome from './uk/home';
import ukLock from './uk/lock';
import ukPeople from './uk/people';
import ukPulse from './uk/pulse';
import ukQueue from './uk/queue';
import ukReports from './uk/reports';
import ukShell from './uk/shell';
import ukSurveys from './uk/surveys';
import ukTraining from './uk/training';
import ukVerify from './uk/verify';

export const resources = {
  uk: {
    account: ukAccount,
    benefits: ukBenefits,
    common: ukCommon,
    console: ukConsole,
    document: ukDocument,
    handOver: ukHandOver,
    home: ukHome,
    lock: ukLock,
    people: ukPeople,
    pulse: ukPulse,
    queue: ukQueue,
    reports: ukReports,
    shell: ukShell,
    surveys: ukSurveys,
    training: ukTraining,
    verify: ukVerify,
  },
  en: {
    account: enAccount,
    benefits: enBenefits,
    common: enCommon,
    console: enConsole,
    document: enDocument,
    handOver: enHandOver,
    home: enHome,
    lock: enLock,
    people: enPeople,
    pulse: enPulse,
    queue: enQueue,
    reports: enReports,
    shell: enShell,
    surveys: enSurveys,
    training: enTraining,
    verify: enVerify,
  },
};
