import type { Translation } from '../translation';
import type uk from '../uk/handOver';

export default {
  list: {
    fresh: 'Withdrawal list updated just now',
    age: 'Withdrawal list updated {{gap}} ago',
    dated: 'Withdrawal list of {{time}}',
    old: 'Withdrawal list updated {{gap}} ago. Scan a fresher one from another phone',
    none: 'This phone has nothing to check codes against yet. Connect to a network once',
    arriving: 'Fetching the withdrawal list. Stay connected',
    notStored: 'The new withdrawal list could not be saved. Free some space',
  },
  share: {
    open: 'Show the withdrawal list to another phone',
    title: 'Hand over the withdrawal list',
    frame: 'The withdrawal list, as changing QR codes',
    help: 'On the other phone, open “Verify a code” and aim here until it says that the list is received.',
    nothing: 'This phone has no list to hand over yet. Connect to a network once.',
    stop: 'Done',
  },
  take: {
    receiving: 'Receiving the list. Keep aiming',
    count: '{{done}} of {{total}}',
    done: 'Withdrawal list received',
    notNewer: 'That list is older than this phone’s',
    otherKeys: 'Withdrawals added, but the keys have changed. Connect when you can',
    postdated: 'Withdrawals added, but that list is dated ahead. Check this phone’s date',
    damaged: 'That frame is damaged, and was not taken',
    noKeys: 'The first list must come from the network. Connect once',
    unknownKey: 'This phone does not know who signed that list, and did not take it',
    notStored: 'What has arrived will be lost at a restart. Free some space',
  },
} satisfies Translation<typeof uk>;
