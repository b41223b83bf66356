const splitWords = (text) => text.trim().split(/\s+/);

/** Function words, and words that frame a question naming its subject. */
export const STOP_WORDS = new Set(
  splitWords(`
    a about above after again against all almost along already also although always am among an and
    another any anybody anymore anyone anything anyway are around as at away be because been before
    being between both but by can cannot cant could couldnt did didnt do does doesnt doing done dont
    down during each either else etc even ever every for from further had has have having he her here
    him his how however i id if im in instead into is isnt it its itself ive just let lets may me
    might mine more most much must my myself neither no nor not now of off on once one only onto or
    other others our out over own per quite rather really s same shall she should shouldnt since so
    some somebody someone something sometimes still such t than that thats the their them then there
    theres these they this those though through to too toward towards until up upon us very versus
    via vs was wasnt we were what whats when whenever where whether which while who whose why will
    with within without wont would yet you your yours
    able acceptable achieve actual actually advantage advantages advice affect affected affecting
    affects appropriate approximately bad basically beginner beginners benefit benefits best better
    called certain common commonly compare compared comparing comparison cons consider considered
    correct correctly define definition determine determines differ difference differences different
    differently disadvantage disadvantages distinguish easiest easy effect effective effectively
    effects exactly explain factor factors general generally get gets getting give given go goes
    going good got great guide guidelines happen happening happens help helps idea ideal ideally
    impact importance important influence influences kind kinds know like made main make makes making
    many matter matters mean meaning means meant necessary need needed needs normal normally
    noticeable obtain occur often ok okay optimal optimum particular people perfect please possible
    possibly preferred proper properly pros purpose put question real reason reasonable reasons
    recommendation recommendations recommended regarding related require required right role said
    say seem seems significant significantly sort specific suggested suggestions suitable supposed
    sure tell thanks thing things tips tricks true try trying typical typically understand use used
    useful uses using usual usually various want way ways well work works worth wrong
  `)
);
