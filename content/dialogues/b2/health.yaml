- id: d-3700
  level: B2
  topic: Health
  title: A second opinion on a knee
  voices: { Martin: male, Surgeon: female }
  sentences:
    - id: s-3700-00
      speaker: Martin
      english: The first surgeon wanted to operate right away, so I thought I'd get a second opinion.
      korean: 처음 본 의사가 당장 수술하자고 해서 다른 분 소견도 들어 보려고 왔습니다.
      notes:
        - phrase: a second opinion
          meaning: 다른 의사의 소견
          explanation: 큰 치료를 앞두고 흔히 받는 것이라 담당 의사에게 말해도 실례가 아니에요.
    - id: s-3700-01
      speaker: Surgeon
      english: That's sensible, and having looked at your scans, I'd be inclined to hold off.
      korean: 잘하셨어요. 영상을 보니 저라면 수술을 좀 미루는 쪽이겠어요.
      notes:
        - phrase: I'd be inclined to
          meaning: 나라면 ~하는 쪽이다
          explanation: 다른 사람의 판단을 깎아내리지 않으면서 내 의견을 밝히는 말이에요.
    - id: s-3700-02
      speaker: Martin
      english: But he showed me the tear, and it looked pretty alarming to me.
      spoken: But he showed me the tair, and it looked pretty alarming to me.
      korean: 하지만 찢어진 데를 보여 주셨는데 제 눈에는 꽤 심각해 보이던데요.
    - id: s-3700-03
      speaker: Surgeon
      english: Plenty of people your age have a tear like that and never feel a thing.
      korean: 그 연배에는 그 정도 찢어져 있어도 아무것도 못 느끼는 분이 많아요.
    - id: s-3700-04
      speaker: Surgeon
      english: Does your knee ever lock up or give out when you're on the stairs?
      korean: 계단에서 무릎이 걸려 안 펴지거나 힘이 풀린 적이 있나요?
      notes:
        - phrase: give out
          meaning: 갑자기 힘이 풀리다
          explanation: 무릎이나 다리가 버티지 못하고 꺾일 때 써요.
    - id: s-3700-05
      speaker: Martin
      english: No, it's more of a dull ache after I've been on my feet all day.
      korean: 아니요, 하루 종일 서 있고 나면 묵직하게 아픈 쪽에 가까워요.
    - id: s-3700-06
      speaker: Surgeon
      english: In cases like yours, physical therapy tends to work about as well as surgery.
      korean: 이런 경우에는 물리 치료도 대체로 수술만큼 효과가 있어요.
    - id: s-3700-07
      speaker: Martin
      english: Wouldn't I just be putting off the inevitable, though?
      korean: 그래도 어차피 할 일을 미루기만 하는 건 아닐까요?
    - id: s-3700-08
      speaker: Surgeon
      english: Possibly, but we can always operate later, whereas we can't undo an operation.
      korean: 그럴 수도 있죠. 하지만 수술은 나중에도 할 수 있는 반면, 한 번 하면 되돌릴 수 없어요.
    - id: s-3700-09
      speaker: Martin
      english: When you put it that way, I'm willing to give it three months.
      korean: 그렇게 말씀하시니 석 달은 해 볼 마음이 드네요.

- id: d-3701
  level: B2
  topic: Health
  title: A clean bill of health
  voices: { Doctor: male, Lorraine: female }
  sentences:
    - id: s-3701-00
      speaker: Doctor
      english: After five years of clear scans, I'm delighted to give you a clean bill of health.
      korean: 5년 동안 검사 결과가 깨끗했으니, 이제 아무 이상 없다고 기쁘게 말씀드립니다.
      notes:
        - phrase: a clean bill of health
          meaning: 이상 없다는 판정
          explanation: 배에 전염병이 없음을 증명하던 서류에서 나온 말이에요.
    - id: s-3701-01
      speaker: Lorraine
      english: I've rehearsed this moment so many times, and now I can't think of a thing to say.
      korean: 이 순간을 수도 없이 그려 봤는데 막상 아무 말도 생각이 안 나네요.

- id: d-3702
  level: B2
  topic: Health
  title: The first therapy session
  voices: { Therapist: female, Daniel: male }
  sentences:
    - id: s-3702-00
      speaker: Therapist
      english: There's no right way to begin, so just tell me what prompted you to call.
      korean: 시작하는 데 정답은 없으니까, 어떤 계기로 연락하셨는지부터 말씀해 주세요.
    - id: s-3702-01
      speaker: Daniel
      english: Honestly, I feel like a bit of a fraud, since nothing terrible has happened to me.
      korean: 솔직히 끔찍한 일을 겪은 것도 아닌데 엄살을 부리는 것 같아요.
    - id: s-3702-02
      speaker: Therapist
      english: You don't have to hit rock bottom before you're allowed to ask for help.
      korean: 바닥까지 떨어져야만 도움을 청할 자격이 생기는 건 아니에요.
      notes:
        - phrase: hit rock bottom
          meaning: 바닥을 치다
          explanation: 더 나빠질 수 없는 최악의 상태에 이른다는 뜻이에요. 관사 없이 써요.
    - id: s-3702-03
      speaker: Daniel
      english: Well, for the past year or so, I've just been going through the motions.
      korean: 음, 한 1년 전부터 그냥 기계적으로 살고 있어요.
      notes:
        - phrase: going through the motions
          meaning: 마음 없이 시늉만 하다
          explanation: 해야 할 일은 하지만 의욕이나 감정이 따라오지 않는 상태예요.
    - id: s-3702-04
      speaker: Daniel
      english: I show up, I smile at the right moments, and none of it really registers.
      korean: 갈 데 가고 웃어야 할 때 웃는데, 아무것도 와닿지가 않아요.
    - id: s-3702-05
      speaker: Therapist
      english: Is there anything you used to enjoy that has fallen by the wayside?
      spoken: Is there anything you yoost to enjoy that has fallen by the wayside?
      korean: 예전엔 즐겼는데 어느새 손을 놓게 된 게 있나요?
      notes:
        - phrase: fallen by the wayside
          meaning: 흐지부지되었다
          explanation: 길가에 낙오한다는 그림이에요. 취미나 계획이 중간에 끊길 때 써요.
    - id: s-3702-06
      speaker: Daniel
      english: I used to cook for friends every Sunday, and now I eat cereal over the sink.
      spoken: I yoost to cook for friends every Sunday, and now I eat cereal over the sink.
      korean: 일요일마다 친구들에게 요리를 해 줬는데, 지금은 싱크대 앞에 서서 시리얼을 먹어요.
    - id: s-3702-07
      speaker: Therapist
      english: Have you been able to open up to any of those friends about it?
      korean: 그 친구들 중 누구에게라도 털어놓아 보셨어요?
      notes:
        - phrase: open up to
          meaning: ~에게 속을 털어놓다
          explanation: heart나 mind를 넣지 않아도 마음을 연다는 뜻이 돼요.
    - id: s-3702-08
      speaker: Daniel
      english: No, I've always been the one everybody else leans on.
      korean: 아니요, 저는 늘 남들이 기대는 쪽이었거든요.
    - id: s-3702-09
      speaker: Therapist
      english: What do you imagine would happen if you leaned on them for a change?
      korean: 이번엔 반대로 그분들에게 기대면 어떻게 될 것 같으세요?
    - id: s-3702-10
      speaker: Daniel
      english: I suppose I'm afraid they'd find me exhausting and quietly drift away.
      korean: 저를 피곤해하다가 슬그머니 멀어질까 봐 겁나는 것 같아요.
    - id: s-3702-11
      speaker: Therapist
      english: Is that how you felt when they came to you with their problems?
      korean: 친구들이 고민을 들고 왔을 때 그런 마음이 드셨나요?
    - id: s-3702-12
      speaker: Daniel
      english: Not at all. If anything, I was touched that they trusted me.
      korean: 전혀요. 오히려 저를 믿어 줘서 뭉클했죠.
      notes:
        - phrase: If anything
          meaning: 오히려
          explanation: 앞말을 부정한 뒤, 굳이 따지면 그 반대라고 덧붙일 때 써요.
    - id: s-3702-13
      speaker: Therapist
      english: It sounds as though you hold yourself to a pretty different standard.
      korean: 본인에게는 꽤 다른 잣대를 대시는 것처럼 들리네요.
    - id: s-3702-14
      speaker: Daniel
      english: I'd never thought of it like that, and I'm not sure I like it.
      korean: 그렇게는 생각해 본 적이 없는데, 썩 편한 얘기는 아니네요.
    - id: s-3702-15
      speaker: Therapist
      english: That's all right, since we don't have to resolve anything today.
      korean: 괜찮아요, 오늘 뭘 해결해야 하는 건 아니니까요.
    - id: s-3702-16
      speaker: Daniel
      english: Then maybe I should back up and tell you about last winter.
      korean: 그럼 좀 거슬러 올라가서 지난겨울 얘기부터 해야겠네요.

- id: d-3703
  level: B2
  topic: Health
  title: A drawer full of supplements
  voices: { Carla: female, Dad: male }
  sentences:
    - id: s-3703-00
      speaker: Carla
      english: Dad, I counted fourteen different supplements in this drawer, and that's not including the powders.
      korean: 아빠, 이 서랍에 영양제가 열네 가지나 있어요. 가루로 된 건 빼고도요.
    - id: s-3703-01
      speaker: Dad
      english: They're all natural, so it's not as if they could do any harm.
      korean: 다 천연 성분이라 해로울 것도 없잖니.
      notes:
        - phrase: it's not as if
          meaning: ~인 것도 아니잖아
          explanation: 상대의 걱정에 근거가 없다고 반박할 때 써요.
    - id: s-3703-02
      speaker: Carla
      english: Poison ivy is natural too, and some of these can interfere with your heart medication.
      korean: 옻나무도 천연이에요. 그리고 이 중 몇 가지는 심장약 작용을 방해할 수 있어요.
      notes:
        - phrase: interfere with
          meaning: ~의 작용을 방해하다
          explanation: 약끼리 충돌하거나 증상이 일상에 지장을 줄 때 써요.
    - id: s-3703-03
      speaker: Dad
      english: My friend Lou swears by that green one, and he's never sick.
      korean: 내 친구 루는 저 초록색이 최고라던데, 그 친구는 아픈 적이 없어.
      notes:
        - phrase: swears by
          meaning: ~의 효과를 굳게 믿다
          explanation: 직접 써 보고 장담한다는 뜻이에요. swear at은 욕한다는 뜻이니 조심하세요.
    - id: s-3703-04
      speaker: Carla
      english: Lou also walks five miles a day, which might have something to do with it.
      korean: 루 아저씨는 하루에 5마일씩 걸으시잖아요. 그것도 상관이 있을걸요.
    - id: s-3703-05
      speaker: Carla
      english: Does your cardiologist have any idea that you're taking all this?
      korean: 심장내과 선생님은 아빠가 이걸 다 드시는 걸 알기나 하세요?
    - id: s-3703-06
      speaker: Dad
      english: She's never asked, and I didn't see any reason to bring it up.
      korean: 물어본 적도 없고, 굳이 꺼낼 이유도 없었지.
    - id: s-3703-07
      speaker: Carla
      english: Then humor me, and let's run the whole bag by the pharmacist tomorrow.
      korean: 그럼 제 소원 들어주는 셈 치고 내일 전부 들고 가서 약사한테 물어봐요.
    - id: s-3703-08
      speaker: Dad
      english: Fine, but if he approves of the green one, I expect an apology.
      korean: 좋다, 대신 약사가 초록색 건 괜찮다고 하면 사과받을 거다.

- id: d-3704
  level: B2
  topic: Health
  title: Graded by a sleep tracker
  voices: { Anika: female, Cole: male }
  sentences:
    - id: s-3704-00
      speaker: Anika
      english: I woke up feeling great until my watch informed me that I'd slept terribly.
      korean: 개운하게 일어났는데 시계가 내가 잠을 엉망으로 잤다고 알려 주더라.
    - id: s-3704-01
      speaker: Cole
      english: And you're taking its word over your own body's?
      korean: 그래서 네 몸보다 시계 말을 믿는 거야?
    - id: s-3704-02
      speaker: Anika
      english: I can't help it, and now I lie awake worrying about tomorrow's score.
      korean: 어쩔 수가 없어. 이젠 내일 점수가 걱정돼서 누워도 잠이 안 와.
    - id: s-3704-03
      speaker: Cole
      english: If you're losing sleep over it, doesn't that defeat the purpose?
      korean: 그것 때문에 잠을 못 자면 시계를 차는 의미가 없는 거 아니야?
      notes:
        - phrase: defeat the purpose
          meaning: 본래 취지를 무색하게 하다
          explanation: 수단이 오히려 목적을 방해할 때 쓰는 말이에요.

- id: d-3705
  level: B2
  topic: Health
  title: Not just stress
  voices: { Yolanda: female, Doctor: male }
  sentences:
    - id: s-3705-00
      speaker: Doctor
      english: Your results are within the normal range, so I suspect this is mostly stress.
      korean: 검사 결과가 정상 범위라서 주로 스트레스 때문이 아닐까 싶습니다.
    - id: s-3705-01
      speaker: Yolanda
      english: With all due respect, that's what I've been told at my last three visits.
      korean: 외람되지만 지난 세 번의 진료 때도 같은 말을 들었어요.
      notes:
        - phrase: With all due respect
          meaning: 외람되지만
          explanation: 예의를 갖추되 분명히 반대하겠다는 신호라서 꽤 단호하게 들려요.
    - id: s-3705-02
      speaker: Yolanda
      english: I ran a marathon last spring, and now I get winded carrying groceries.
      korean: 지난봄엔 마라톤을 뛰었는데 지금은 장 본 것만 들어도 숨이 차요.
      notes:
        - phrase: get winded
          meaning: 숨이 차다
          explanation: 몸을 움직여서 숨이 가빠지는 거예요. 바람의 wind처럼 '윈디드'로 읽어요.
    - id: s-3705-03
      speaker: Doctor
      english: I wasn't aware that the change had been quite that dramatic.
      korean: 변화가 그 정도로 큰 줄은 몰랐습니다.
    - id: s-3705-04
      speaker: Yolanda
      english: I know what stress feels like, and I don't want this brushed off again.
      korean: 스트레스가 어떤 건지는 저도 알아요. 이번에도 대수롭지 않게 넘기지 않으셨으면 해요.
    - id: s-3705-05
      speaker: Yolanda
      english: If it weren't stress, what else could account for these symptoms?
      korean: 스트레스가 아니라면 이런 증상의 원인으로 또 뭐가 있을까요?
    - id: s-3705-06
      speaker: Doctor
      english: We'd want to rule out low iron, and I'd take a closer look at your heart.
      korean: 철분 부족은 아닌지 확인해야 하고, 심장도 더 자세히 보겠죠.
      notes:
        - phrase: rule out
          meaning: 가능성을 배제하다
          explanation: 검사로 그 병이 아님을 확인한다는 뜻으로 의사들이 자주 써요.
    - id: s-3705-07
      speaker: Yolanda
      english: Is there any reason we couldn't order those tests today?
      korean: 오늘 그 검사를 못 할 이유가 있나요?
    - id: s-3705-08
      speaker: Doctor
      english: None at all, and frankly, I should have ordered them last time.
      korean: 전혀 없습니다. 솔직히 지난번에 냈어야 할 검사였어요.

- id: d-3706
  level: B2
  topic: Health
  title: Cold feet about eye surgery
  voices: { Jisoo: female, Patrick: male }
  sentences:
    - id: s-3706-00
      speaker: Jisoo
      english: My laser eye surgery is on Friday, and I'm starting to get cold feet.
      korean: 금요일에 라식 수술인데 슬슬 겁이 나기 시작했어.
      notes:
        - phrase: get cold feet
          meaning: 막판에 겁이 나다
          explanation: 결혼이나 수술처럼 이미 정한 큰일을 앞두고 망설일 때 써요.
    - id: s-3706-01
      speaker: Patrick
      english: I was the same way, but the whole thing was over in fifteen minutes.
      korean: 나도 그랬는데 15분 만에 다 끝나더라.
    - id: s-3706-02
      speaker: Jisoo
      english: It's not the procedure that bothers me so much as the long list of side effects.
      korean: 수술 자체보다는 줄줄이 적힌 부작용이 마음에 걸려.
    - id: s-3706-03
      speaker: Patrick
      english: I won't sugarcoat it. My eyes were painfully dry for about six months.
      korean: 좋게 포장하진 않을게. 난 반년쯤 눈이 아플 만큼 건조했어.
      notes:
        - phrase: sugarcoat it
          meaning: 듣기 좋게 포장하다
          explanation: 쓴 약에 설탕을 입히는 데서 온 말로, 주로 부정문으로 써요.
    - id: s-3706-04
      speaker: Jisoo
      english: Knowing what you know now, would you still have gone through with it?
      korean: 지금 아는 걸 그때 알았어도 그대로 했을 것 같아?
      notes:
        - phrase: gone through with it
          meaning: 끝내 실행했다
          explanation: 두렵거나 내키지 않는 일을 취소하지 않고 해낸다는 뜻이에요.
    - id: s-3706-05
      speaker: Patrick
      english: In a heartbeat, but then again, I absolutely hated wearing glasses.
      korean: 두말할 것도 없지. 하긴 난 안경 쓰는 게 정말 싫었으니까.
    - id: s-3706-06
      speaker: Jisoo
      english: The thing is, I don't really mind mine, and I only booked it for the discount.
      korean: 사실 난 안경이 딱히 싫지 않고, 할인해서 예약했을 뿐이거든.
    - id: s-3706-07
      speaker: Patrick
      english: Then I'd postpone it, because that's a good reason to buy shoes, not to have surgery.
      korean: 그럼 나라면 미루겠다. 그건 신발 살 이유지 수술할 이유는 아니잖아.

- id: d-3707
  level: B2
  topic: Health
  title: One sock too many
  voices: { Harold: male, Tina: female }
  sentences:
    - id: s-3707-00
      speaker: Harold
      english: I threw my back out this morning, so I won't be much help with the garden.
      korean: 오늘 아침에 허리를 삐끗해서 정원 일은 별 도움이 못 되겠어.
      notes:
        - phrase: threw my back out
          meaning: 허리를 삐끗했다
          explanation: 갑작스러운 동작으로 허리를 다쳐 꼼짝하기 힘들 때 써요.
    - id: s-3707-01
      speaker: Tina
      english: You must have been lifting those bags of soil by yourself again.
      korean: 또 그 흙 포대를 혼자 들었나 보네.
    - id: s-3707-02
      speaker: Harold
      english: I wish it were that impressive, but I was putting on a sock.
      spoken: I wish it were that impressive, but I was put-ing on a sock.
      korean: 그런 그럴듯한 이유면 좋겠는데, 양말 신다가 그랬어.

- id: d-3708
  level: B2
  topic: Health
  title: To test or not to test
  voices: { Counselor: male, Miriam: female }
  sentences:
    - id: s-3708-00
      speaker: Counselor
      english: Given your mother's result, there's a fifty percent chance that you carry the same gene.
      korean: 어머님 결과로 볼 때 같은 유전자를 갖고 계실 확률은 50퍼센트입니다.
    - id: s-3708-01
      speaker: Miriam
      english: My sister got tested right away, but part of me would rather stay in the dark.
      korean: 언니는 바로 검사를 받았는데, 저는 차라리 모르고 싶은 마음도 있어요.
      notes:
        - phrase: in the dark
          meaning: 모르는 채로
          explanation: 중요한 정보를 모르는 상태예요. 남에게 숨길 때는 keep someone in the dark라고 해요.
    - id: s-3708-02
      speaker: Counselor
      english: That's a perfectly valid reaction, and I'm not here to talk you into anything.
      korean: 충분히 그러실 수 있어요. 저도 뭘 하시라고 설득하려는 건 아닙니다.
      notes:
        - phrase: talk you into
          meaning: 설득해서 ~하게 하다
          explanation: 반대로 말려서 그만두게 하는 것은 talk you out of예요.
    - id: s-3708-03
      speaker: Miriam
      english: If it came back positive, I'd feel like I was just waiting to get cancer.
      korean: 양성으로 나오면 암에 걸리기만 기다리는 기분일 것 같아요.
    - id: s-3708-04
      speaker: Counselor
      english: It would raise your risk considerably, but it's by no means a guarantee.
      korean: 위험이 상당히 높아지긴 하지만 반드시 걸린다는 뜻은 결코 아닙니다.
      notes:
        - phrase: by no means
          meaning: 결코 ~이 아닌
          explanation: not보다 강하고 격식 있는 부정이에요. by all means는 '물론이죠'예요.
    - id: s-3708-05
      speaker: Miriam
      english: Would knowing actually change anything, apart from how well I sleep?
      korean: 안다고 해서 잠을 설치는 것 말고 실제로 달라지는 게 있나요?
    - id: s-3708-06
      speaker: Counselor
      english: We'd start screening you much earlier, when anything we found would be easier to treat.
      korean: 검진을 훨씬 일찍 시작하게 되죠. 그때는 뭐가 발견돼도 치료가 더 쉽고요.
    - id: s-3708-07
      speaker: Miriam
      english: I suppose I have my daughter to think about as well.
      korean: 제 딸 생각도 해야 하겠죠.
    - id: s-3708-08
      speaker: Counselor
      english: Take the information home, and the test will still be here whenever you're ready.
      korean: 자료를 가져가서 보세요. 검사는 마음의 준비가 되시면 언제든 하실 수 있어요.

- id: d-3709
  level: B2
  topic: Health
  title: Who takes care of the caregiver?
  voices: { Denise: female, Mark: male, Alan: male-2 }
  sentences:
    - id: s-3709-00
      speaker: Denise
      english: I asked you both here because I can't keep looking after Mom on my own.
      korean: 엄마를 더는 혼자 돌볼 수가 없어서 둘 다 오라고 했어.
    - id: s-3709-01
      speaker: Mark
      english: She seemed pretty sharp when I talked to her on the phone last week.
      korean: 지난주에 통화했을 땐 꽤 또렷하시던데.
      notes:
        - phrase: sharp
          meaning: 정신이 또렷한
          explanation: 나이 든 분의 기억력과 판단력이 좋다고 할 때 자주 써요.
    - id: s-3709-02
      speaker: Denise
      english: She can hold it together for ten minutes, but you don't see her at three in the morning.
      korean: 10분 정도는 멀쩡하게 버티시지. 하지만 넌 새벽 세 시의 엄마를 못 보잖아.
      notes:
        - phrase: hold it together
          meaning: 무너지지 않고 버티다
          explanation: 힘든 상태를 드러내지 않고 평정을 유지한다는 뜻이에요.
    - id: s-3709-03
      speaker: Denise
      english: On Tuesday she wandered off, and a neighbor found her at the bus stop in her slippers.
      korean: 화요일엔 혼자 나가셔서, 슬리퍼 바람으로 정류장에 계신 걸 이웃이 찾았어.
    - id: s-3709-04
      speaker: Alan
      english: I had no idea it had gotten that bad. You should have told us sooner.
      korean: 그렇게 나빠지신 줄은 전혀 몰랐어. 진작 말하지 그랬어.
    - id: s-3709-05
      speaker: Denise
      english: I've been dropping hints for months, and you both kept telling me I was doing great.
      korean: 몇 달째 눈치를 줬는데 둘 다 나보고 잘하고 있다고만 했잖아.
      notes:
        - phrase: dropping hints
          meaning: 넌지시 눈치를 주는
          explanation: 직접 말하지 않고 알아채기를 바라며 흘리는 거예요.
    - id: s-3709-06
      speaker: Alan
      english: That's fair, and I suppose it was convenient for us to believe it.
      korean: 맞는 말이야. 그렇게 믿는 게 우리한테 편했던 거겠지.
    - id: s-3709-07
      speaker: Mark
      english: If you're suggesting a nursing home, we promised Dad it would never come to that.
      korean: 요양원 얘기라면, 그런 일은 없게 하겠다고 아빠한테 약속했잖아.
      notes:
        - phrase: come to that
          meaning: 그 지경에 이르다
          explanation: 피하고 싶은 마지막 상황을 직접 말하지 않고 가리켜요.
    - id: s-3709-08
      speaker: Denise
      english: We all made that promise, but I'm the only one who's been keeping it.
      korean: 약속은 다 같이 했는데 지키고 있는 건 나 하나야.
    - id: s-3709-09
      speaker: Denise
      english: I've canceled my own checkup twice, and I'm at the end of my rope.
      korean: 내 검진도 두 번이나 취소했고, 이제 정말 한계야.
      notes:
        - phrase: the end of my rope
          meaning: 인내와 기력의 한계
          explanation: at과 함께 써요. 더 붙잡을 밧줄이 남지 않았다는 그림이에요.
    - id: s-3709-10
      speaker: Mark
      english: You're right, and I'm in no position to lecture you from two states away.
      korean: 누나 말이 맞아. 멀리 다른 주에 살면서 내가 훈계할 처지가 아니지.
    - id: s-3709-11
      speaker: Alan
      english: Is there some middle ground, like a day program or an aide at night?
      korean: 주간 보호 센터나 야간 간병인 같은 절충안은 없을까?
      notes:
        - phrase: middle ground
          meaning: 절충안
          explanation: 양쪽이 조금씩 양보해 만나는 지점이에요. find와도 자주 써요.
    - id: s-3709-12
      speaker: Denise
      english: There's a good center nearby, but I haven't had the energy to face the paperwork.
      korean: 근처에 괜찮은 센터가 있는데 서류를 들여다볼 기운이 없었어.
    - id: s-3709-13
      speaker: Alan
      english: Consider it done, and I'll stay over on weekends from now on.
      korean: 그건 내가 알아서 할게. 그리고 앞으로 주말엔 내가 와서 잘게.
    - id: s-3709-14
      speaker: Mark
      english: I can cover the cost of an aide, and I'll take two weeks off in June.
      korean: 간병인 비용은 내가 댈게. 6월엔 2주 휴가도 내고.
    - id: s-3709-15
      speaker: Denise
      english: That would help, as long as we can revisit this if she gets worse.
      korean: 그럼 도움이 되지. 더 나빠지시면 이 얘기를 다시 한다는 조건으로.
    - id: s-3709-16
      speaker: Mark
      english: Agreed. Now go take a nap, and we'll handle dinner.
      korean: 그러자. 이제 가서 눈 좀 붙여. 저녁은 우리가 할게.

- id: d-3710
  level: B2
  topic: Health
  title: A misplaced decimal point
  voices: { Pharmacist: female, Doctor: male }
  sentences:
    - id: s-3710-00
      speaker: Pharmacist
      english: I wanted to double-check a prescription you sent over for a six-year-old this morning.
      korean: 오늘 아침에 보내신 여섯 살 아이 처방을 다시 확인하려고요.
    - id: s-3710-01
      speaker: Doctor
      english: I'm between patients at the moment, so what seems to be the issue?
      korean: 지금 진료 사이에 잠깐 받은 건데, 무슨 문제인가요?
    - id: s-3710-02
      speaker: Pharmacist
      english: Unless I'm missing something, the dose is ten times what I'd expect for his weight.
      korean: 제가 놓친 게 없다면, 용량이 아이 체중 기준의 열 배예요.
      notes:
        - phrase: Unless I'm missing something
          meaning: 제가 놓친 게 없다면
          explanation: 상대의 실수를 지적하기 전에 내가 틀렸을 여지를 남기는 말이에요.
    - id: s-3710-03
      speaker: Doctor
      english: Let me pull it up. You're right, I must have misplaced the decimal point.
      korean: 화면에 띄워 볼게요. 맞네요. 소수점을 잘못 찍었나 봅니다.
      notes:
        - phrase: pull it up
          meaning: 화면에 불러오다
          explanation: 컴퓨터에서 기록이나 파일을 찾아 연다는 뜻이에요.
    - id: s-3710-04
      speaker: Doctor
      english: Please tell me the family hasn't picked it up yet.
      korean: 설마 보호자가 벌써 약을 받아 간 건 아니겠죠.
    - id: s-3710-05
      speaker: Pharmacist
      english: No, I put it on hold as soon as the number jumped out at me.
      korean: 안 받아 갔어요. 숫자가 눈에 확 띄자마자 보류해 뒀습니다.
      notes:
        - phrase: jumped out at me
          meaning: 눈에 확 띄었다
          explanation: 일부러 찾지 않았는데도 이상한 점이 바로 보였을 때 써요.
    - id: s-3710-06
      speaker: Doctor
      english: I hate to think what could have happened if you hadn't caught that.
      korean: 못 잡아내셨으면 어떻게 됐을지 생각하기도 싫네요.
    - id: s-3710-07
      speaker: Doctor
      english: I'll send a corrected one now and file a report on my end.
      korean: 지금 고친 처방을 보내고, 저희 쪽에서 보고서도 올리겠습니다.

- id: d-3711
  level: B2
  topic: Health
  title: The ice bath believer
  voices: { Brett: male, Naomi: female }
  sentences:
    - id: s-3711-00
      speaker: Brett
      english: Ever since I started taking ice baths, I haven't had so much as a sniffle.
      korean: 얼음물 목욕을 시작한 뒤로 코 한 번 훌쩍인 적이 없어.
      notes:
        - phrase: so much as
          meaning: ~조차도
          explanation: 부정문에서 아주 사소한 것조차 없었다고 강조해요.
    - id: s-3711-01
      speaker: Naomi
      english: You started in June, so I'd take that result with a grain of salt.
      korean: 6월에 시작했잖아. 그 결과는 좀 걸러 들어야겠는데.
      notes:
        - phrase: with a grain of salt
          meaning: 곧이곧대로 믿지 않고
          explanation: take와 함께 써서 주장이나 수치를 적당히 의심한다는 뜻이에요.
    - id: s-3711-02
      speaker: Brett
      english: Mock me all you want, but you'd be hooked if you tried it once.
      korean: 실컷 놀려. 그래도 한 번 해 보면 너도 푹 빠질걸.
    - id: s-3711-03
      speaker: Naomi
      english: If you're still doing it in February, I promise to put a foot in.
      korean: 2월에도 계속하고 있으면 내가 발 하나는 담가 볼게.

- id: d-3712
  level: B2
  topic: Health
  title: A warning about blood sugar
  voices: { Doctor: female, Sanjay: male }
  sentences:
    - id: s-3712-00
      speaker: Doctor
      english: Your blood sugar has been creeping up, and it's now in the prediabetic range.
      korean: 혈당이 슬금슬금 오르더니 이제 당뇨 전 단계에 들어섰어요.
      notes:
        - phrase: creeping up
          meaning: 슬금슬금 오르는
          explanation: 체중이나 물가처럼 눈치채기 어렵게 조금씩 오르는 수치에 써요.
    - id: s-3712-01
      speaker: Sanjay
      english: Diabetes runs in my family, so I figured it was only a matter of time.
      korean: 당뇨가 집안 내력이라 시간문제일 거라고 생각했어요.
      notes:
        - phrase: runs in my family
          meaning: 집안 내력이다
          explanation: 병뿐 아니라 재능이나 외모가 대물림될 때도 써요.
    - id: s-3712-02
      speaker: Doctor
      english: Genes play a part, but at this stage it can often be turned around.
      korean: 유전도 영향은 있지만 이 단계에서는 되돌릴 수 있는 경우가 많아요.
    - id: s-3712-03
      speaker: Sanjay
      english: If you're about to tell me to give up rice, we might as well stop here.
      korean: 밥을 끊으라고 하실 거면 여기서 그만하는 게 낫겠어요.
    - id: s-3712-04
      speaker: Doctor
      english: I'd rather you made a small change you can live with than a drastic one you'll abandon.
      korean: 그만둘 게 뻔한 큰 변화보다는 계속할 수 있는 작은 변화를 주셨으면 해요.
      notes:
        - phrase: I'd rather you made
          meaning: ~하셨으면 한다
          explanation: would rather 뒤에 다른 주어가 오면 현재의 일이어도 과거형을 써요.
    - id: s-3712-05
      speaker: Sanjay
      english: What would make the biggest difference for the least amount of misery?
      korean: 제일 덜 괴로우면서 효과는 제일 큰 게 뭘까요?
    - id: s-3712-06
      speaker: Doctor
      english: Drop the sweet drinks, shrink the rice by a third, and walk after dinner.
      korean: 단 음료를 끊고, 밥을 3분의 1 줄이고, 저녁 식사 후에 걸으세요.
    - id: s-3712-07
      speaker: Sanjay
      english: That's more manageable than I'd feared, and the dog will be thrilled.
      korean: 걱정했던 것보다는 할 만하네요. 우리 개도 신나겠고요.
    - id: s-3712-08
      speaker: Doctor
      english: Good, then we'll retest in three months and see where things stand.
      korean: 좋아요, 그럼 석 달 뒤에 다시 검사해서 상태를 보죠.

- id: d-3713
  level: B2
  topic: Health
  title: A spot on the scan
  voices: { Edith: female, Doctor: male }
  sentences:
    - id: s-3713-00
      speaker: Edith
      english: I read the report online last night, and I've been imagining the worst ever since.
      korean: 어젯밤에 온라인으로 판독지를 읽고 나서 줄곧 최악의 상황만 상상했어요.
    - id: s-3713-01
      speaker: Doctor
      english: I'm sorry you saw it before I had a chance to put it in context.
      korean: 제가 전후 설명을 드리기도 전에 보시게 해서 죄송합니다.
    - id: s-3713-02
      speaker: Edith
      english: I only came in for a cracked rib, and now there's a spot on my lung?
      korean: 갈비뼈에 금이 가서 온 것뿐인데 폐에 뭐가 보인다니요?
    - id: s-3713-03
      speaker: Doctor
      english: We stumble across these all the time, and the vast majority turn out to be harmless.
      korean: 이런 건 늘 우연히 발견되는데, 거의 대부분 무해한 것으로 밝혀져요.
      notes:
        - phrase: stumble across
          meaning: 우연히 발견하다
          explanation: 발에 걸리듯, 찾고 있지 않던 것을 만난다는 뜻이에요.
    - id: s-3713-04
      speaker: Doctor
      english: It could easily be a scar from an infection you had decades ago.
      korean: 수십 년 전에 앓은 감염의 흔적일 가능성도 충분해요.
    - id: s-3713-05
      speaker: Edith
      english: Couldn't we just take it out, to be on the safe side?
      korean: 만일을 위해 그냥 떼어 내면 안 되나요?
    - id: s-3713-06
      speaker: Doctor
      english: For something this small, the risks of surgery would far outweigh the benefits.
      korean: 이렇게 작은 건 수술의 위험이 이득보다 훨씬 커요.
      notes:
        - phrase: outweigh
          meaning: ~보다 더 크다
          explanation: 장단점을 저울질할 때 써요. 뒤에 than을 붙이지 않아요.
    - id: s-3713-07
      speaker: Doctor
      english: I'd recommend another scan in a year to make sure it hasn't changed.
      korean: 1년 뒤에 다시 찍어서 변화가 없는지 확인하시길 권합니다.
    - id: s-3713-08
      speaker: Edith
      english: I can live with that, but next time I'm waiting for your call before I log in.
      korean: 그 정도는 받아들일 수 있어요. 다음엔 선생님 전화부터 받고 접속해야겠네요.
      notes:
        - phrase: I can live with that
          meaning: 그 정도면 받아들일 수 있다
          explanation: 썩 만족스럽지는 않아도 감수할 만하다는 뜻이에요.

- id: d-3714
  level: B2
  topic: Health
  title: Grinding through the night
  voices: { Dentist: male, Sabrina: female }
  sentences:
    - id: s-3714-00
      speaker: Dentist
      english: Judging from the wear on these back teeth, you've been grinding them in your sleep.
      korean: 어금니가 닳은 걸 보니 주무실 때 이를 가시는군요.
      notes:
        - phrase: grinding
          meaning: (이를) 가는
          explanation: 커피 원두를 갈 때와 같은 동사예요. 이를 악무는 것은 clench예요.
    - id: s-3714-01
      speaker: Sabrina
      english: That would explain why I keep waking up with an aching jaw.
      korean: 그래서 자꾸 턱이 아픈 채로 깨는 거였군요.
    - id: s-3714-02
      speaker: Dentist
      english: A night guard will limit the damage, though it won't address the underlying stress.
      spoken: A night guard will limit the damage, though it won't uh-dress the underlying stress.
      korean: 마우스피스를 끼면 손상은 줄겠지만 근본 원인인 스트레스가 해결되진 않아요.
    - id: s-3714-03
      speaker: Sabrina
      english: The underlying stress leaves for college in September, so let's go with the guard.
      korean: 그 근본 원인은 9월에 대학으로 떠나니까 마우스피스로 할게요.

- id: d-3715
  level: B2
  topic: Health
  title: Needles or placebo?
  voices: { Sumin: female, Walter: male }
  sentences:
    - id: s-3715-00
      speaker: Sumin
      english: I know you're a skeptic, but acupuncture has done wonders for my neck.
      korean: 네가 안 믿는 건 알지만, 침 맞고 목이 놀랄 만큼 좋아졌어.
      notes:
        - phrase: done wonders for
          meaning: ~에 놀라운 효과를 냈다
          explanation: 건강, 피부, 자신감이 크게 좋아졌을 때 써요.
    - id: s-3715-01
      speaker: Walter
      english: I don't doubt that you feel better. I just question whether the needles deserve the credit.
      korean: 좋아졌다는 걸 의심하진 않아. 그게 침 덕분인지가 의문일 뿐이지.
    - id: s-3715-02
      speaker: Sumin
      english: Are you implying that the pain was all in my head?
      korean: 통증이 다 기분 탓이었다는 거야?
      notes:
        - phrase: all in my head
          meaning: 순전히 기분 탓인
          explanation: 실제가 아니라 상상이라는 뜻이라 아픈 사람에게 쓰면 기분이 상할 수 있어요.
    - id: s-3715-03
      speaker: Walter
      english: Not at all, but people seek treatment when it's at its worst, so it often improves anyway.
      korean: 전혀. 다만 보통 제일 아플 때 치료받으러 가니까 어차피 나아지는 경우가 많다는 거지.
    - id: s-3715-04
      speaker: Sumin
      english: I'd had it for two years, so that would be quite a coincidence.
      korean: 2년을 앓았는데, 그렇다면 대단한 우연이겠다.
    - id: s-3715-05
      speaker: Walter
      english: Granted, but you're also lying still in a quiet room for an hour every week.
      korean: 그건 인정. 하지만 매주 한 시간씩 조용한 방에 가만히 누워 있기도 하잖아.
      notes:
        - phrase: Granted
          meaning: 그건 인정하지만
          explanation: 상대 말의 일부를 받아들이고 but으로 반론을 이어 갈 때 써요.
    - id: s-3715-06
      speaker: Sumin
      english: Even if that's all it is, why should I care as long as it works?
      korean: 설령 그게 전부라고 해도, 효과만 있으면 무슨 상관이야?
    - id: s-3715-07
      speaker: Walter
      english: For a sore neck, you probably shouldn't, provided you'd see a doctor for anything serious.
      korean: 목 아픈 정도라면 상관없겠지. 심각한 일엔 병원에 간다는 전제하에.
    - id: s-3715-08
      speaker: Sumin
      english: Of course I would, and I notice you've been rubbing your shoulder this whole time.
      korean: 당연히 가지. 그런데 너 아까부터 계속 어깨 주무르고 있더라.

- id: d-3716
  level: B2
  topic: Health
  title: Putting her wishes in writing
  voices: { Mom: female, Julian: male }
  sentences:
    - id: s-3716-00
      speaker: Mom
      english: Before the kids get back, there's something I'd like to go over with you.
      korean: 애들 돌아오기 전에 너랑 얘기해 두고 싶은 게 있다.
    - id: s-3716-01
      speaker: Mom
      english: I've filled out a living will, and I want you to be the one who speaks for me.
      korean: 사전 연명 의료 의향서를 썼는데, 네가 나 대신 말해 줄 사람이 돼 줬으면 해.
      notes:
        - phrase: a living will
          meaning: 사전 연명 의료 의향서
          explanation: 재산에 관한 유언장이 아니라, 의사 표현을 못 하게 될 때의 치료 방침을 적은 문서예요.
    - id: s-3716-02
      speaker: Julian
      english: Where is this coming from? Is there something you haven't been telling me?
      korean: 갑자기 왜 그러세요? 저한테 말씀 안 하신 거 있어요?
      notes:
        - phrase: Where is this coming from
          meaning: 갑자기 왜 그런 말을 해요
          explanation: 뜻밖의 이야기를 듣고 그 배경을 물을 때 써요.
    - id: s-3716-03
      speaker: Mom
      english: I'm as healthy as a horse, which is exactly why now is the time.
      korean: 난 아주 튼튼해. 바로 그래서 지금이 적기인 거야.
      notes:
        - phrase: as healthy as a horse
          meaning: 아주 튼튼한
          explanation: 영어에서는 건강한 사람을 말에 빗대요.
    - id: s-3716-04
      speaker: Julian
      english: Can't we cross that bridge when we come to it?
      korean: 그건 그때 가서 생각하면 안 돼요?
      notes:
        - phrase: cross that bridge
          meaning: 그 문제는 닥치면 생각하다
          explanation: 뒤에 when we come to it을 붙여 미리 걱정하지 말자고 할 때 써요.
    - id: s-3716-05
      speaker: Mom
      english: By the time we come to it, I may not be able to tell you what I want.
      korean: 그때가 되면 내가 뭘 원하는지 말을 못 할 수도 있어.
    - id: s-3716-06
      speaker: Mom
      english: Your father never said a word, and I've second-guessed every decision I made for him.
      korean: 네 아버지는 한마디도 안 해 둬서, 내가 대신 내린 결정마다 맞았나 곱씹으며 살았다.
      notes:
        - phrase: second-guessed
          meaning: 뒤늦게 의심했다
          explanation: 이미 내린 결정이 옳았는지 자꾸 되짚는 것을 말해요.
    - id: s-3716-07
      speaker: Julian
      english: I never realized you'd been carrying that around all these years.
      korean: 그걸 여태 마음에 안고 계신 줄은 몰랐어요.
    - id: s-3716-08
      speaker: Mom
      english: Well, I have, and I'd like to spare you the same thing.
      korean: 그랬단다. 그래서 너는 같은 일을 안 겪게 하고 싶어.
    - id: s-3716-09
      speaker: Julian
      english: All right, I'm listening, even though I'd rather be anywhere else.
      korean: 알겠어요, 들을게요. 정말 피하고 싶은 자리지만요.
    - id: s-3716-10
      speaker: Mom
      english: If there's a reasonable chance of recovery, I want them to try everything.
      korean: 회복할 가능성이 어느 정도 있으면 할 수 있는 건 다 해 줬으면 해.
    - id: s-3716-11
      speaker: Mom
      english: But if I'm never going to recognize you again, I don't want to be kept on machines.
      korean: 하지만 다시는 너를 못 알아볼 상태라면 기계에 의지해 살고 싶진 않아.
    - id: s-3716-12
      speaker: Julian
      english: What if the time comes and I can't bring myself to say that?
      korean: 막상 그때가 돼서 차마 그 말을 못 하겠으면요?
      notes:
        - phrase: can't bring myself to
          meaning: 차마 ~하지 못하다
          explanation: 능력이 없어서가 아니라 마음이 허락하지 않아 못 한다는 뜻이에요.
    - id: s-3716-13
      speaker: Mom
      english: You won't be making the decision, sweetheart. You'll only be delivering mine.
      korean: 네가 결정하는 게 아니란다. 내 결정을 전해 주기만 하는 거야.
    - id: s-3716-14
      speaker: Julian
      english: Okay, I'll do it, but I want Rachel to hear this from you as well.
      korean: 네, 할게요. 대신 레이철한테도 엄마가 직접 말씀해 주세요.
    - id: s-3716-15
      speaker: Mom
      english: I'm calling her tonight, and there's a copy in the top drawer of my desk.
      korean: 오늘 밤에 전화할 거다. 사본은 내 책상 맨 위 서랍에 있어.
    - id: s-3716-16
      speaker: Julian
      english: I hope it sits there gathering dust for another thirty years.
      korean: 앞으로 30년은 거기서 먼지만 쌓였으면 좋겠네요.

- id: d-3717
  level: B2
  topic: Health
  title: The test he keeps postponing
  voices: { Lydia: female, Russ: male }
  sentences:
    - id: s-3717-00
      speaker: Lydia
      english: That's the third reminder about your colonoscopy that I've fished out of the recycling.
      korean: 대장 내시경 안내문을 재활용함에서 건져 낸 게 벌써 세 번째야.
    - id: s-3717-01
      speaker: Russ
      english: I've been meaning to schedule it, but I haven't gotten around to it.
      korean: 예약하려고는 했는데 짬이 안 났어.
      notes:
        - phrase: gotten around to it
          meaning: 짬을 내어 했다
          explanation: 미뤄 온 일을 두고 주로 부정문으로 핑계를 댈 때 써요.
    - id: s-3717-02
      speaker: Lydia
      english: You found time to alphabetize the spice rack, so I'm not buying that.
      korean: 양념통을 알파벳순으로 정리할 시간은 있었잖아. 그 말은 안 믿어.
      notes:
        - phrase: not buying that
          meaning: 그 말을 안 믿는다
          explanation: 구어에서 buy는 변명이나 설명을 믿어 준다는 뜻이에요.
    - id: s-3717-03
      speaker: Russ
      english: I feel perfectly fine, so why go looking for trouble?
      korean: 몸이 멀쩡한데 왜 긁어 부스럼을 만들어?
    - id: s-3717-04
      speaker: Lydia
      english: Because the whole point is to catch things before you can feel them.
      korean: 증상을 느끼기 전에 찾아내는 게 그 검사의 목적이니까.
    - id: s-3717-05
      speaker: Russ
      english: If you must know, it's being put under that makes me nervous.
      korean: 굳이 알아야겠다면, 수면 마취가 겁나서 그래.
      notes:
        - phrase: being put under
          meaning: 마취로 잠들게 되는 것
          explanation: under 뒤에 anesthesia가 생략된 구어 표현이에요.
    - id: s-3717-06
      speaker: Lydia
      english: Why didn't you say so? You could ask about lighter sedation.
      korean: 진작 말하지 그랬어? 더 약하게 하는 방법이 있는지 물어보면 되잖아.
    - id: s-3717-07
      speaker: Russ
      english: I'll call in the morning, on the condition that you don't film me waking up.
      korean: 아침에 전화할게. 나 깰 때 동영상 안 찍는다는 조건으로.

- id: d-3718
  level: B2
  topic: Health
  title: Day two of a juice cleanse
  voices: { Kendra: female, Mateo: male }
  sentences:
    - id: s-3718-00
      speaker: Kendra
      english: I'm on a five-day juice cleanse that's supposed to flush out all my toxins.
      korean: 몸속 독소를 싹 빼 준다는 5일짜리 주스 디톡스를 하고 있어.
    - id: s-3718-01
      speaker: Mateo
      english: I hate to break it to you, but your liver already does that for free.
      korean: 이런 말 해서 미안한데, 그건 네 간이 이미 공짜로 해 주고 있어.
      notes:
        - phrase: break it to you
          meaning: 달갑지 않은 사실을 알리다
          explanation: I hate to와 함께 상대의 기대를 깨는 말을 꺼낼 때 써요.
    - id: s-3718-02
      speaker: Kendra
      english: I'd come up with a clever response if I weren't so lightheaded.
      korean: 이렇게 어질어질하지만 않으면 멋지게 받아쳤을 텐데.
    - id: s-3718-03
      speaker: Mateo
      english: Sit down and have half my sandwich before you keel over.
      korean: 쓰러지기 전에 앉아서 내 샌드위치 반쪽 먹어.

- id: d-3719
  level: B2
  topic: Health
  title: Deciding on a clinical trial
  voices: { Researcher: female, Otis: male }
  sentences:
    - id: s-3719-00
      speaker: Researcher
      english: Before you sign anything, I want to be sure you understand what the trial involves.
      korean: 서명하시기 전에 이 임상 시험이 어떤 건지 확실히 이해하셨으면 합니다.
    - id: s-3719-01
      speaker: Otis
      english: As far as I can tell, I'd be a guinea pig for a new arthritis drug.
      korean: 제가 보기엔 새 관절염 약의 실험 대상이 되는 거더군요.
      notes:
        - phrase: a guinea pig
          meaning: 실험 대상
          explanation: 우리말의 '실험용 쥐'에 해당해요. 새 요리를 먼저 맛보는 사람에게도 농담으로 써요.
    - id: s-3719-02
      speaker: Researcher
      english: It's been through early safety testing, although we can't predict every side effect.
      korean: 초기 안전성 시험은 거쳤지만 모든 부작용을 예측할 수는 없습니다.
    - id: s-3719-03
      speaker: Researcher
      english: Bear in mind that there's also a one-in-three chance you'd get a placebo.
      korean: 위약을 받으실 확률도 3분의 1이라는 점을 염두에 두세요.
      notes:
        - phrase: Bear in mind
          meaning: 염두에 두세요
          explanation: 결정에 영향을 줄 사실을 짚어 줄 때 써요. Keep in mind와 같은 뜻이에요.
    - id: s-3719-04
      speaker: Otis
      english: Couldn't you pull a few strings and make sure I get the real thing?
      korean: 손을 좀 써서 제가 진짜 약을 받게 해 주실 순 없나요?
    - id: s-3719-05
      speaker: Researcher
      english: I couldn't even if I wanted to, since none of us will know who gets what.
      korean: 그러고 싶어도 못 해요. 누가 뭘 받는지 저희도 모르거든요.
    - id: s-3719-06
      speaker: Otis
      english: And if my hands get worse halfway through, am I stuck with it?
      korean: 그럼 중간에 손이 더 나빠지면요? 꼼짝없이 계속해야 합니까?
    - id: s-3719-07
      speaker: Researcher
      english: You can back out at any point, and it won't affect your regular care.
      korean: 언제든 그만두실 수 있고, 원래 받으시는 진료에는 아무 영향이 없습니다.
      notes:
        - phrase: back out
          meaning: (하기로 한 일에서) 빠지다
          explanation: 무엇에서 빠지는지는 뒤에 of를 붙여 말해요.
    - id: s-3719-08
      speaker: Otis
      english: I'm leaning toward yes, but I'd like my daughter to read the fine print first.
      korean: 하는 쪽으로 기울긴 하는데, 세부 조항은 딸한테 먼저 읽혀 보고 싶군요.

- id: d-3720
  level: B2
  topic: Health
  title: Half a muffin before surgery
  voices: { Doctor: male, Colleen: female, Nurse: male-2 }
  sentences:
    - id: s-3720-00
      speaker: Nurse
      english: Just to confirm, you haven't had anything to eat or drink since midnight, correct?
      korean: 확인차 여쭙는데, 자정 이후로 아무것도 안 드신 거 맞죠?
    - id: s-3720-01
      speaker: Colleen
      english: Nothing to speak of, just half a muffin in the car on the way here.
      korean: 딱히 먹었다고 할 건 없고, 오는 길에 차에서 머핀 반 개만요.
      notes:
        - phrase: Nothing to speak of
          meaning: 이렇다 할 것은 없다
          explanation: 있긴 하지만 언급할 정도는 아니라는 뜻이에요.
    - id: s-3720-02
      speaker: Nurse
      english: Doctor, you might want to hear this before we go any further.
      korean: 선생님, 더 진행하기 전에 이건 들어 보셔야겠는데요.
      notes:
        - phrase: you might want to
          meaning: ~하시는 게 좋겠어요
          explanation: 상대의 바람을 추측하는 말이 아니라 완곡한 권유예요.
    - id: s-3720-03
      speaker: Doctor
      english: I heard, and I'm afraid we can't go ahead at eight as planned.
      korean: 들었어요. 죄송하지만 예정대로 여덟 시에 진행할 수는 없겠습니다.
    - id: s-3720-04
      speaker: Colleen
      english: Over half a muffin? Aren't you being a little too cautious?
      korean: 머핀 반 개 때문에요? 좀 지나치게 조심하시는 거 아니에요?
    - id: s-3720-05
      speaker: Doctor
      english: Under anesthesia, anything in your stomach could end up in your lungs.
      korean: 마취 중에는 위에 있는 게 폐로 넘어갈 수 있습니다.
    - id: s-3720-06
      speaker: Colleen
      english: I assumed it was just a formality, and now I wish I'd kept my mouth shut.
      korean: 그냥 형식적인 건 줄 알았어요. 차라리 말을 하지 말걸 그랬네요.
      notes:
        - phrase: just a formality
          meaning: 형식적인 절차일 뿐
          explanation: 실제로는 중요하지 않고 절차상 하는 일을 가리켜요.
    - id: s-3720-07
      speaker: Doctor
      english: I'm very glad you didn't, because that could have been genuinely dangerous.
      korean: 말씀하셔서 정말 다행이에요. 진짜 위험할 수도 있었거든요.
    - id: s-3720-08
      speaker: Nurse
      english: There's been a cancellation at four, so we can fit you in if you don't eat anything else.
      korean: 네 시에 취소된 자리가 있어서, 더 드시지만 않으면 그때 넣어 드릴 수 있어요.

- id: d-3721
  level: B2
  topic: Health
  title: More than the baby blues
  voices: { Andrew: male, Camille: female }
  sentences:
    - id: s-3721-00
      speaker: Andrew
      english: You haven't seemed like yourself lately, and I don't think it's only lack of sleep.
      korean: 요즘 자기답지 않아 보여. 잠이 부족해서만은 아닌 것 같아.
      notes:
        - phrase: seemed like yourself
          meaning: 평소다워 보였다
          explanation: 부정문으로 쓰면 상대의 변화를 탓하지 않고 걱정하는 말이 돼요.
    - id: s-3721-01
      speaker: Camille
      english: Everyone keeps saying this is the happiest time of my life, and I just feel empty.
      korean: 다들 지금이 인생에서 제일 행복한 때라는데 난 그냥 텅 빈 것 같아.
    - id: s-3721-02
      speaker: Camille
      english: What kind of mother dreads the sound of her own baby waking up?
      korean: 자기 애 깨는 소리가 두려운 엄마가 세상에 어디 있어?
      notes:
        - phrase: dreads
          meaning: 몹시 두려워하다
          explanation: 곧 닥칠 일을 생각만 해도 마음이 무거워질 때 써요.
    - id: s-3721-03
      speaker: Andrew
      english: One who's exhausted and possibly ill, which is nothing to be ashamed of.
      korean: 지칠 대로 지쳤고 어쩌면 아픈 엄마겠지. 부끄러워할 일이 전혀 아니야.
    - id: s-3721-04
      speaker: Camille
      english: I kept telling myself I'd snap out of it, but it's been two months.
      korean: 곧 털고 일어나겠지 했는데 벌써 두 달째야.
      notes:
        - phrase: snap out of it
          meaning: (우울한 기분을) 털어 내다
          explanation: 우울증을 겪는 사람에게 명령문으로 쓰면 의지 탓을 하는 말로 들려요.
    - id: s-3721-05
      speaker: Andrew
      english: From what I've read, postpartum depression is common, and it responds well to treatment.
      korean: 내가 읽어 보니까 산후 우울증은 흔하고 치료도 잘 된대.
    - id: s-3721-06
      speaker: Camille
      english: I wouldn't even know how to start that conversation with the doctor.
      korean: 의사한테 그 얘기를 어떻게 꺼내야 할지도 모르겠어.
    - id: s-3721-07
      speaker: Andrew
      english: Tell her exactly what you just told me, and I'll be sitting right next to you.
      korean: 방금 나한테 한 말 그대로 하면 돼. 내가 바로 옆에 있을게.
    - id: s-3721-08
      speaker: Camille
      english: Would you make the call? I don't think I can get through it without crying.
      korean: 전화는 자기가 해 줄래? 울지 않고 끝까지 말할 자신이 없어.

- id: d-3722
  level: B2
  topic: Health
  title: A mole the barber noticed
  voices: { Barber: female, Terrence: male }
  sentences:
    - id: s-3722-00
      speaker: Barber
      english: I don't mean to alarm you, but this mole behind your ear has gotten darker.
      korean: 놀라게 해 드리려는 건 아닌데, 귀 뒤에 있는 이 점이 더 짙어졌어요.
      notes:
        - phrase: don't mean to alarm you
          meaning: 놀라게 하려는 건 아니다
          explanation: 걱정스러운 이야기를 꺼내기 전에 충격을 줄여 주는 말이에요.
    - id: s-3722-01
      speaker: Terrence
      english: I didn't even know it was there. Are you sure it's changed?
      korean: 거기 있는 줄도 몰랐어요. 변한 게 확실해요?
    - id: s-3722-02
      speaker: Barber
      english: I've seen it every month for six years. I'd get it looked at.
      korean: 6년 동안 매달 봐 왔잖아요. 저라면 진찰을 받아 보겠어요.
    - id: s-3722-03
      speaker: Terrence
      english: Would you mind taking a picture so I have something to show the dermatologist?
      korean: 피부과에 보여 줄 수 있게 사진 한 장 찍어 주시겠어요?

- id: d-3723
  level: B2
  topic: Health
  title: Skipping the pills
  voices: { Doctor: female, Leon: male }
  sentences:
    - id: s-3723-00
      speaker: Doctor
      english: I'm a bit puzzled, because your cholesterol hasn't budged since we started the medication.
      korean: 약을 시작했는데도 콜레스테롤 수치가 꿈쩍도 안 해서 좀 의아하네요.
      notes:
        - phrase: hasn't budged
          meaning: 꿈쩍도 안 했다
          explanation: 수치, 무거운 물건, 고집이 조금도 움직이지 않을 때 써요.
    - id: s-3723-01
      speaker: Leon
      english: I should probably come clean and admit that I stopped taking it in March.
      korean: 아무래도 실토해야겠네요. 3월에 약을 끊었어요.
      notes:
        - phrase: come clean
          meaning: 실토하다
          explanation: 숨겨 온 사실을 스스로 털어놓는다는 뜻이에요.
    - id: s-3723-02
      speaker: Doctor
      english: I appreciate your telling me, since I was about to double the dose.
      korean: 말씀해 주셔서 다행이에요. 용량을 두 배로 올리려던 참이었거든요.
    - id: s-3723-03
      speaker: Leon
      english: My legs ached so much that the cure seemed worse than the disease.
      korean: 다리가 하도 쑤셔서 병보다 약이 더 괴롭더라고요.
    - id: s-3723-04
      speaker: Doctor
      english: That's a known side effect, so what kept you from calling the office?
      korean: 알려진 부작용이에요. 그런데 왜 병원에 전화를 안 하셨어요?
    - id: s-3723-05
      speaker: Leon
      english: I didn't want to come across as one of those patients who complain about everything.
      korean: 사사건건 불평하는 환자로 비치기 싫어서요.
      notes:
        - phrase: come across as
          meaning: ~라는 인상을 주다
          explanation: 내 의도와 상관없이 남에게 어떻게 보이는지를 말해요.
    - id: s-3723-06
      speaker: Doctor
      english: I'd take a complaining patient over a silent one any day.
      korean: 저는 말 없는 환자보다 불평하는 환자가 백번 나아요.
    - id: s-3723-07
      speaker: Doctor
      english: There are several alternatives, and chances are one of them will suit you better.
      korean: 다른 약이 여러 가지 있으니 그중 하나는 아마 더 잘 맞을 거예요.
    - id: s-3723-08
      speaker: Leon
      english: I'll give it a shot, and you'll hear from me if my legs object.
      korean: 한번 먹어 볼게요. 다리가 또 말썽이면 연락드리고요.

- id: d-3724
  level: B2
  topic: Health
  title: Ninety days without a drink
  voices: { Phoebe: female, Gabe: male }
  sentences:
    - id: s-3724-00
      speaker: Phoebe
      english: You've been nursing that ginger ale all evening, so can I get you a real drink?
      korean: 저녁 내내 그 진저에일만 홀짝이네. 제대로 된 술 한 잔 갖다줄까?
      notes:
        - phrase: nursing
          meaning: (한 잔을) 오래 홀짝이는
          explanation: 음료에 쓰면 한 잔을 들고 아주 천천히 마신다는 뜻이에요.
    - id: s-3724-01
      speaker: Gabe
      english: I'm good, actually. As of today, I've been sober for ninety days.
      korean: 난 괜찮아. 사실 오늘로 술 끊은 지 90일이야.
      notes:
        - phrase: sober
          meaning: 술을 끊은
          explanation: 안 취했다는 뜻도 있지만 기간과 함께 쓰면 금주 중이라는 뜻이에요.
    - id: s-3724-02
      speaker: Phoebe
      english: I had no idea, and I never would have guessed you had a problem.
      korean: 전혀 몰랐어. 네가 술 문제가 있을 거라고는 짐작도 못 했는데.
    - id: s-3724-03
      speaker: Gabe
      english: Nobody did, because I did most of my drinking alone after everyone had gone home.
      korean: 아무도 몰랐지. 다들 집에 간 다음에 주로 혼자 마셨으니까.
    - id: s-3724-04
      speaker: Gabe
      english: The wake-up call was when I couldn't remember a whole conversation with my son.
      korean: 아들이랑 나눈 대화가 통째로 기억이 안 났을 때 정신이 번쩍 들었어.
      notes:
        - phrase: wake-up call
          meaning: 정신이 번쩍 들게 한 일
          explanation: 호텔의 모닝콜을 뜻하는 말인데, 경각심을 준 사건에도 써요.
    - id: s-3724-05
      speaker: Phoebe
      english: That can't have been easy, and here I am waving wine in your face.
      korean: 쉽지 않았겠다. 그런데 난 네 코앞에서 와인을 흔들고 있었네.
    - id: s-3724-06
      speaker: Gabe
      english: Please don't tiptoe around me, and whatever you do, don't stop inviting me.
      korean: 내 눈치 보지 마. 그리고 무슨 일이 있어도 나 부르는 건 그만두지 말고.
    - id: s-3724-07
      speaker: Phoebe
      english: I wouldn't dream of it, but how about we make it breakfast next time?
      korean: 그럴 리가 있니. 그래도 다음엔 아침 먹으러 만나는 거 어때?

- id: d-3725
  level: B2
  topic: Health
  title: Facing a receding hairline
  voices: { Nikhil: male, Doctor: female }
  sentences:
    - id: s-3725-00
      speaker: Nikhil
      english: Give it to me straight. Is there any hope of getting my hair back?
      korean: 솔직하게 말씀해 주세요. 머리가 다시 날 가망이 있나요?
      notes:
        - phrase: Give it to me straight
          meaning: 돌려 말하지 마세요
          explanation: 나쁜 소식이어도 있는 그대로 듣고 싶을 때 해요.
    - id: s-3725-01
      speaker: Doctor
      english: Realistically, medication is better at keeping what you have than restoring what you've lost.
      korean: 현실적으로 약은 빠진 걸 되살리기보다 남은 걸 지키는 데 더 효과적이에요.
    - id: s-3725-02
      speaker: Nikhil
      english: And I take it I'd have to stay on it indefinitely?
      korean: 그리고 기약 없이 계속 먹어야 하는 거겠죠?
      notes:
        - phrase: I take it
          meaning: ~라는 말씀이겠죠
          explanation: 들은 내용에서 미루어 짐작한 것을 확인할 때 써요.
    - id: s-3725-03
      speaker: Doctor
      english: For as long as you care about it, which may not be as long as you think.
      korean: 신경이 쓰이시는 동안은요. 그게 생각만큼 길지 않을 수도 있고요.

- id: d-3726
  level: B2
  topic: Health
  title: What helps during chemo
  voices: { Rosalind: female, Eric: male }
  sentences:
    - id: s-3726-00
      speaker: Eric
      english: I'm sorry I haven't been around much since you started chemo.
      korean: 너 항암 치료 시작하고 나서 자주 못 와서 미안해.
      notes:
        - phrase: chemo
          meaning: 항암 치료
          explanation: chemotherapy의 줄임말로 '키모'라고 읽어요.
    - id: s-3726-01
      speaker: Eric
      english: I was so afraid of saying the wrong thing that I ended up saying nothing.
      korean: 말실수할까 봐 너무 겁이 나서 결국 아무 말도 못 했어.
    - id: s-3726-02
      speaker: Rosalind
      english: I won't pretend it didn't sting, but you're hardly the only one.
      korean: 서운하지 않았다고는 안 할게. 그래도 너만 그런 건 아니야.
      notes:
        - phrase: sting
          meaning: 마음이 쓰리다
          explanation: 벌에 쏘인 듯 따끔하게 서운한 감정에도 써요.
    - id: s-3726-03
      speaker: Eric
      english: So how are you holding up? And I mean the honest version.
      korean: 그래서 좀 견딜 만해? 솔직하게 말해 줘.
      notes:
        - phrase: holding up
          meaning: 견디고 있는
          explanation: 힘든 일을 겪는 사람에게 How are you 뒤에 붙여 안부를 물어요.
    - id: s-3726-04
      speaker: Rosalind
      english: The first three days after each round wipe me out, and everything tastes like metal.
      korean: 한 번 맞고 나면 사흘은 완전히 뻗고, 뭘 먹어도 쇠 맛이 나.
      notes:
        - phrase: wipe me out
          meaning: 녹초로 만들다
          explanation: 내가 주어일 때는 I'm wiped out이라고 해요.
    - id: s-3726-05
      speaker: Eric
      english: Well, you're the strongest person I know, so you just have to stay positive.
      korean: 그래도 넌 내가 아는 사람 중에 제일 강하잖아. 긍정적으로만 생각하면 돼.
    - id: s-3726-06
      speaker: Rosalind
      english: See, that's the one thing I wish people would stop telling me.
      korean: 봐, 사람들이 제발 그만했으면 하는 말이 바로 그거야.
    - id: s-3726-07
      speaker: Rosalind
      english: It makes me feel as if it'll be my own fault if the treatment fails.
      korean: 치료가 잘 안되면 내 탓일 것 같은 기분이 들거든.
    - id: s-3726-08
      speaker: Eric
      english: There it is. I've put my foot in my mouth within five minutes.
      korean: 역시나, 5분도 안 돼서 말실수를 했네.
      notes:
        - phrase: my foot in my mouth
          meaning: 말실수
          explanation: put과 함께 써서 상대를 곤란하게 하는 말을 무심코 했다는 뜻이 돼요.
    - id: s-3726-09
      speaker: Rosalind
      english: I'd much rather have you here getting it wrong than somewhere else being careful.
      korean: 딴 데서 조심하고 있는 것보다 여기 와서 실수하는 게 훨씬 좋아.
    - id: s-3726-10
      speaker: Eric
      english: Then let me know if there's anything at all I can do.
      korean: 그럼 내가 할 수 있는 게 있으면 뭐든 말해 줘.
    - id: s-3726-11
      speaker: Rosalind
      english: People mean well when they say that, but it leaves me to do the asking.
      korean: 다들 좋은 뜻으로 하는 말인데, 그러면 부탁하는 건 결국 내 몫이 되잖아.
      notes:
        - phrase: mean well
          meaning: 의도는 좋다
          explanation: 마음은 고맙지만 결과는 도움이 안 될 때 주로 써요.
    - id: s-3726-12
      speaker: Eric
      english: All right, what if I drove you on Thursdays and walked the dog afterward?
      korean: 좋아, 그럼 목요일마다 내가 태워다 주고 끝나면 개 산책도 시키는 건 어때?
    - id: s-3726-13
      speaker: Rosalind
      english: Now that would take a real load off my mind.
      korean: 그래, 그거면 정말 한시름 놓겠다.
    - id: s-3726-14
      speaker: Rosalind
      english: And while you're at it, talk to me about something other than cancer.
      korean: 그리고 이왕이면 암 말고 다른 얘기 좀 해 줘.
    - id: s-3726-15
      speaker: Eric
      english: As it happens, I went on the worst date of my life last Saturday.
      korean: 마침 지난 토요일에 내 인생 최악의 데이트를 했는데.
    - id: s-3726-16
      speaker: Rosalind
      english: Wonderful, pull up a chair and don't leave out a single detail.
      korean: 잘됐다, 의자 당겨 앉아서 하나도 빼지 말고 얘기해.

- id: d-3727
  level: B2
  topic: Health
  title: Discharged too soon
  voices: { Resident: male, Paula: female, Dad: male-2 }
  sentences:
    - id: s-3727-00
      speaker: Resident
      english: Your father's hip is healing nicely, so we're planning to discharge him this afternoon.
      korean: 아버님 고관절이 잘 아물고 있어서 오늘 오후에 퇴원시켜 드릴 예정입니다.
      notes:
        - phrase: discharge
          meaning: 퇴원시키다
          explanation: 환자가 주어이면 be discharged예요. 입원하는 것은 be admitted예요.
    - id: s-3727-01
      speaker: Paula
      english: That strikes me as awfully soon, considering he can barely make it to the bathroom.
      korean: 화장실도 겨우 가시는 걸 생각하면 너무 이른 것 같은데요.
      notes:
        - phrase: strikes me as
          meaning: 내게는 ~하게 느껴진다
          explanation: 반대 의견을 개인적인 인상처럼 부드럽게 내놓는 말이에요.
    - id: s-3727-02
      speaker: Dad
      english: Don't listen to her, Doctor. I'm perfectly capable of managing on my own.
      korean: 얘 말 듣지 마세요, 선생님. 혼자서도 얼마든지 지낼 수 있어요.
    - id: s-3727-03
      speaker: Resident
      english: I was under the impression that he lived with family, all on one floor.
      korean: 가족분들과 단층집에 사시는 걸로 알고 있었는데요.
      notes:
        - phrase: under the impression
          meaning: ~라고 알고 있는
          explanation: 과거형으로 쓰면 잘못 알고 있었다는 느낌을 줘요.
    - id: s-3727-04
      speaker: Paula
      english: He lives alone, up two flights of stairs. Dad, what exactly did you tell them?
      korean: 혼자 사시고 계단을 두 층이나 올라가야 해요. 아빠, 대체 뭐라고 하신 거예요?
    - id: s-3727-05
      speaker: Dad
      english: I may have stretched the truth a little, but nobody can sleep in this place.
      korean: 내가 말을 좀 보탰을 수는 있다만, 여기선 도무지 잠을 못 자겠는걸.
    - id: s-3727-06
      speaker: Resident
      english: I sympathize, sir, but another fall would land you right back here for much longer.
      korean: 그 마음은 이해합니다만, 또 넘어지시면 훨씬 더 오래 입원하시게 돼요.
    - id: s-3727-07
      speaker: Paula
      english: Would a week or two in a rehab facility be an option?
      korean: 재활 병원에 한두 주 계시는 것도 가능할까요?
    - id: s-3727-08
      speaker: Resident
      english: I think it's the safest one, so I'll have our social worker come by.
      korean: 그게 가장 안전할 것 같네요. 사회복지사에게 들르라고 하겠습니다.
    - id: s-3727-09
      speaker: Dad
      english: One week, and only if somebody brings me my own pillow.
      korean: 딱 일주일이다. 그것도 누가 내 베개를 갖다줘야만 해.

- id: d-3728
  level: B2
  topic: Health
  title: Ringing after the concert
  voices: { Zack: male, Audiologist: female }
  sentences:
    - id: s-3728-00
      speaker: Zack
      english: The ringing used to fade after a show, but this time it hasn't let up in weeks.
      spoken: The ringing yoost to fade after a show, but this time it hasn't let up in weeks.
      korean: 전엔 공연 끝나면 귀울림이 가라앉았는데 이번엔 몇 주째 그치질 않아요.
      notes:
        - phrase: let up
          meaning: 누그러지다
          explanation: 통증, 소음, 비처럼 계속되던 불쾌한 것이 약해질 때 써요.
    - id: s-3728-01
      speaker: Audiologist
      english: Twenty years behind a drum kit have taken a toll on your hearing, I'm afraid.
      korean: 안타깝지만 20년 동안 드럼을 치신 게 청력에 무리를 줬어요.
      notes:
        - phrase: taken a toll on
          meaning: ~에 타격을 주었다
          explanation: 오랜 시간에 걸쳐 조금씩 쌓인 피해를 말해요.
    - id: s-3728-02
      speaker: Zack
      english: Please don't tell me that I have to choose between my ears and my band.
      korean: 귀와 밴드 중에 하나를 고르라는 말씀만은 하지 마세요.
    - id: s-3728-03
      speaker: Audiologist
      english: Not if you wear custom earplugs every single time you play, rehearsals included.
      korean: 연습 때까지 포함해서 연주할 때마다 맞춤 귀마개를 끼시면 안 그래도 돼요.

- id: d-3729
  level: B2
  topic: Health
  title: It felt like a heart attack
  voices: { Doctor: male, Serena: female }
  sentences:
    - id: s-3729-00
      speaker: Doctor
      english: Your heart checks out fine, so what you experienced was most likely a panic attack.
      korean: 심장은 검사상 이상이 없어서, 겪으신 건 공황 발작일 가능성이 가장 큽니다.
    - id: s-3729-01
      speaker: Serena
      english: That can't be right, because it came out of nowhere while I was buying cereal.
      korean: 그럴 리가요. 시리얼을 사다가 난데없이 그랬는걸요.
      notes:
        - phrase: out of nowhere
          meaning: 난데없이
          explanation: 아무 조짐 없이 갑자기 일어난 일에 써요.
    - id: s-3729-02
      speaker: Doctor
      english: They often strike in ordinary moments, after stress has been building up for a while.
      korean: 스트레스가 한동안 쌓이다가 평범한 순간에 닥치는 경우가 많아요.
    - id: s-3729-03
      speaker: Serena
      english: I'm mortified that I called an ambulance over what amounts to nerves.
      korean: 고작 긴장 탓인 일로 구급차를 불렀다니 너무 창피해요.
      notes:
        - phrase: mortified
          meaning: 몹시 창피한
          explanation: embarrassed보다 훨씬 강해서 쥐구멍에 숨고 싶은 정도예요.
    - id: s-3729-04
      speaker: Doctor
      english: With chest pain, you made the right call, since there's no way you could have known.
      korean: 가슴 통증이었으니 옳은 판단이었어요. 본인은 구별할 방법이 없었으니까요.
      notes:
        - phrase: made the right call
          meaning: 옳은 판단을 했다
          explanation: 여기서 call은 전화가 아니라 심판의 판정 같은 '결정'이에요.
    - id: s-3729-05
      speaker: Serena
      english: What scares me most is the thought of it happening again behind the wheel.
      korean: 운전하다가 또 그럴지도 모른다는 게 제일 무서워요.
    - id: s-3729-06
      speaker: Doctor
      english: If it does, pull over and breathe out slowly, and it should peak within minutes.
      korean: 그러면 차를 세우고 천천히 숨을 내쉬세요. 보통 몇 분 안에 고비를 넘깁니다.
    - id: s-3729-07
      speaker: Doctor
      english: I'd also like to refer you to someone, before you start avoiding places.
      korean: 특정 장소를 피하게 되기 전에 전문가도 연결해 드리고 싶어요.
    - id: s-3729-08
      speaker: Serena
      english: I'd appreciate that, because I don't want this to start running my life.
      korean: 그래 주시면 감사하겠어요. 이것 때문에 제 생활이 휘둘리는 건 싫거든요.

- id: d-3730
  level: B2
  topic: Health
  title: When rest feels like cheating
  voices: { Coach: male, Ingrid: female }
  sentences:
    - id: s-3730-00
      speaker: Ingrid
      english: My times keep getting slower, so I'm thinking of adding a second swim every day.
      korean: 기록이 자꾸 느려져서 매일 수영을 한 번씩 더 할까 해요.
    - id: s-3730-01
      speaker: Coach
      english: That's the last thing you need, given that you haven't taken a day off since April.
      korean: 4월 이후로 하루도 안 쉬었는데, 그건 절대 하면 안 되는 일이에요.
      notes:
        - phrase: the last thing you need
          meaning: 가장 피해야 할 것
          explanation: 마지막으로 필요한 것이 아니라 전혀 도움이 안 되는 것이라는 뜻이에요.
    - id: s-3730-02
      speaker: Ingrid
      english: I've always been able to push through a slump by working harder.
      korean: 슬럼프는 늘 더 열심히 해서 뚫고 나왔는데요.
      notes:
        - phrase: push through
          meaning: 참고 밀고 나가다
          explanation: 피로나 통증을 견디며 계속한다는 뜻이에요.
    - id: s-3730-03
      speaker: Coach
      english: You're irritable, you're not sleeping, and you've caught every cold that's gone around.
      korean: 예민하고, 잠도 못 자고, 도는 감기는 다 걸렸잖아요.
    - id: s-3730-04
      speaker: Coach
      english: Those are textbook signs that your body isn't getting a chance to recover.
      korean: 몸이 회복할 틈을 못 얻고 있다는 전형적인 신호예요.
      notes:
        - phrase: textbook signs
          meaning: 전형적인 징후
          explanation: textbook을 형용사처럼 쓰면 교과서에 실릴 만큼 전형적이라는 뜻이에요.
    - id: s-3730-05
      speaker: Ingrid
      english: I understand that in theory, but sitting around makes me feel like I'm slacking off.
      korean: 머리로는 알겠는데, 가만히 있으면 게으름 피우는 기분이 들어요.
    - id: s-3730-06
      speaker: Coach
      english: Then think of it as an assignment. Ten days out of the water and a blood test.
      korean: 그럼 과제라고 생각하세요. 열흘 동안 물에 안 들어가기, 그리고 피 검사.
    - id: s-3730-07
      speaker: Ingrid
      english: Would a gentle bike ride be out of the question?
      korean: 가볍게 자전거 타는 것도 절대 안 될까요?
    - id: s-3730-08
      speaker: Coach
      english: Your last gentle bike ride was sixty miles, so yes, it would.
      korean: 지난번에 가볍게 탄다더니 60마일이었잖아요. 네, 안 됩니다.

- id: d-3731
  level: B2
  topic: Health
  title: An interpreter, not a son
  voices: { Nurse: female, Jaewon: male }
  sentences:
    - id: s-3731-00
      speaker: Jaewon
      english: There's no need for an interpreter, since I've been translating for my mother all my life.
      korean: 통역사는 필요 없어요. 평생 제가 어머니 통역을 해 왔거든요.
    - id: s-3731-01
      speaker: Nurse
      english: I don't doubt your ability, but relatives tend to soften bad news without meaning to.
      korean: 실력을 의심하는 건 아니지만, 가족은 자기도 모르게 나쁜 소식을 순화하곤 해요.
      notes:
        - phrase: without meaning to
          meaning: 그럴 의도 없이
          explanation: to 뒤에 앞에 나온 동사가 생략된 형태예요.
    - id: s-3731-02
      speaker: Jaewon
      english: I have to admit, I did water down what the doctor said last time.
      korean: 솔직히 지난번에 의사 선생님 말씀을 좀 약하게 전하긴 했어요.
      notes:
        - phrase: water down
          meaning: 수위를 낮추다
          explanation: 물을 타서 묽게 하듯 내용을 약하게 만든다는 뜻이에요.
    - id: s-3731-03
      speaker: Nurse
      english: Let us handle the words today, so that you're free to just be her son.
      korean: 오늘은 통역은 저희에게 맡기고, 그냥 아드님으로 곁에 계셔 주세요.

- id: d-3732
  level: B2
  topic: Health
  title: On the mend
  voices: { Vivian: female, Arthur: male }
  sentences:
    - id: s-3732-00
      speaker: Vivian
      english: I heard the pneumonia really knocked you out, so it's good to see you up and about.
      korean: 폐렴으로 크게 고생하셨다고 들었는데 이렇게 다니시는 걸 보니 반갑네요.
      notes:
        - phrase: up and about
          meaning: 털고 일어나 돌아다니는
          explanation: 앓아누웠던 사람이 다시 활동할 때 써요.
    - id: s-3732-01
      speaker: Arthur
      english: I'm on the mend, though a trip to the mailbox still feels like an expedition.
      korean: 회복 중이에요. 아직은 우편함까지 가는 것도 대장정 같지만요.
      notes:
        - phrase: on the mend
          meaning: 회복 중인
          explanation: mend는 '고치다'예요. 고비를 넘기고 점점 좋아지는 단계를 말해요.
    - id: s-3732-02
      speaker: Vivian
      english: Then leave the trash cans to me until you've got your strength back.
      korean: 그럼 기운 차리실 때까지 쓰레기통 내놓는 건 저한테 맡기세요.

- id: d-3733
  level: B2
  topic: Health
  title: An illness nobody can see
  voices: { Tamara: female, Doug: male }
  sentences:
    - id: s-3733-00
      speaker: Doug
      english: I hope this doesn't sound rude, but you seemed fine at the barbecue on Saturday.
      korean: 무례하게 들리지 않았으면 하는데, 토요일 바비큐 때는 멀쩡해 보였잖아.
    - id: s-3733-01
      speaker: Tamara
      english: I was, and I paid for it by spending all of Sunday in bed.
      korean: 그랬지. 그 대가로 일요일 내내 누워 있었고.
      notes:
        - phrase: paid for it
          meaning: 대가를 치렀다
          explanation: 무리한 뒤에 몸이 고생했다는 뜻으로도 자주 써요.
    - id: s-3733-02
      speaker: Tamara
      english: That's the thing about lupus. It flares up whether or not I've made plans.
      korean: 루푸스가 원래 그래. 약속이 있든 없든 갑자기 도져.
      notes:
        - phrase: flares up
          meaning: (증상이) 갑자기 도지다
          explanation: 잠잠하던 만성 질환이 불길처럼 확 심해지는 거예요.
    - id: s-3733-03
      speaker: Doug
      english: I'll admit, after the third cancellation, I started to take it personally.
      korean: 솔직히 세 번째로 취소됐을 땐 나 때문인가 싶어 서운해지더라.
      notes:
        - phrase: take it personally
          meaning: 자기를 향한 것으로 받아들이다
          explanation: 오해하지 말라고 할 때는 Don't take it personally라고 해요.
    - id: s-3733-04
      speaker: Tamara
      english: I should have explained, but I get tired of having to prove that I'm sick.
      korean: 설명했어야 했는데, 아프다는 걸 증명해야 하는 데 지쳤어.
    - id: s-3733-05
      speaker: Doug
      english: You shouldn't have to, and I'm sorry I jumped to conclusions.
      korean: 네가 증명할 일이 아니지. 넘겨짚어서 미안해.
    - id: s-3733-06
      speaker: Doug
      english: Would it be easier if we kept things loose and decided on the day?
      korean: 약속을 느슨하게 잡아 두고 당일에 정하면 더 편할까?
    - id: s-3733-07
      speaker: Tamara
      english: Much easier, especially if the backup plan is takeout on my couch.
      korean: 훨씬 편하지. 차선책이 우리 집 소파에서 포장 음식 먹는 거면 더 좋고.
