- id: d-6900
  level: B2
  topic: Current Events
  title: Inflation is down, prices are not
  voices: { Marcy: female, Idris: male }
  sentences:
    - id: s-6900-00
      speaker: Marcy
      english: If inflation is supposedly coming down, why does my grocery bill keep going up?
      korean: 물가 상승률이 내려간다면서 왜 장 보는 값은 계속 오르는 거야?
      notes:
        - phrase: supposedly
          meaning: 말로는, 듣기로는
          explanation: 남들이 그렇다고 하지만 나는 의심스럽다는 느낌을 담아요.
    - id: s-6900-01
      speaker: Idris
      english: All it means is that things are getting more expensive more slowly.
      korean: 비싸지는 속도가 느려졌다는 뜻일 뿐이야.

- id: d-6901
  level: B2
  topic: Current Events
  title: Would a baby bonus change your mind?
  voices: { Soyeon: female, Grant: male }
  sentences:
    - id: s-6901-00
      speaker: Grant
      english: They're proposing another cash bonus for every couple that has a baby.
      korean: 아이 낳는 부부마다 현금을 또 주겠다는 안이 나왔더라.
    - id: s-6901-01
      speaker: Soyeon
      english: No one I know is going to make a twenty-year commitment for one check.
      korean: 내 주변엔 돈 한 번 받자고 20년짜리 책임을 질 사람 없어.
    - id: s-6901-02
      speaker: Grant
      english: It might tip the balance for people who are already on the fence.
      korean: 이미 망설이고 있는 사람들한테는 결정적일 수도 있잖아.
      notes:
        - phrase: on the fence
          meaning: 결정을 못 내린
          explanation: 울타리에 걸터앉아 어느 쪽으로도 내려오지 않는 모습에서 나온 말이에요.
    - id: s-6901-03
      speaker: Soyeon
      english: Or they'll just have the baby they were planning a year earlier.
      korean: 아니면 어차피 낳으려던 아이를 1년 일찍 낳을 뿐이겠지.
    - id: s-6901-04
      speaker: Grant
      english: So what would it take for someone like you to consider it?
      korean: 그럼 너 같은 사람은 어떤 조건이면 생각해 볼 건데?
      notes:
        - phrase: what would it take
          meaning: 무엇이 있어야 할까
          explanation: 상대의 마음을 움직일 조건을 물을 때 쓰고, 협상에서도 자주 나와요.
    - id: s-6901-05
      speaker: Soyeon
      english: Some evidence that my career would still be there when I got back.
      korean: 복귀했을 때 내 경력이 그대로 있을 거라는 증거.
    - id: s-6901-06
      speaker: Soyeon
      english: The last woman on my team who took leave was passed over twice.
      korean: 우리 팀에서 마지막으로 휴직한 선배는 승진에서 두 번이나 밀렸어.
      notes:
        - phrase: passed over
          meaning: (승진에서) 제외된
          explanation: 자격이 있는데도 다른 사람에게 기회가 넘어갔을 때 써요.
    - id: s-6901-07
      speaker: Grant
      english: That's a lot harder for a government to fix than writing a check.
      korean: 그건 정부가 돈 주는 것보다 훨씬 고치기 어렵겠다.
    - id: s-6901-08
      speaker: Soyeon
      english: Which is presumably why they keep writing checks.
      korean: 그러니까 계속 돈만 주는 거겠지.

- id: d-6902
  level: B2
  topic: Current Events
  title: The hearing on the new apartments
  voices: { Chair: female, Mr. Ward: male, Daniel: male-2 }
  sentences:
    - id: s-6902-00
      speaker: Chair
      english: The next item is the proposal for ninety apartments on the old parking lot.
      korean: 다음 안건은 옛 주차장 부지에 아파트 90세대를 짓는 계획입니다.
    - id: s-6902-01
      speaker: Chair
      english: I know feelings are running high, so let's try to keep this civil.
      korean: 감정이 격해져 있는 건 알지만 서로 예의는 지켜 주시기 바랍니다.
      notes:
        - phrase: feelings are running high
          meaning: 감정이 격앙돼 있다
          explanation: 한 사람보다 여럿이 흥분한 분위기를 묘사할 때 써요.
    - id: s-6902-02
      speaker: Mr. Ward
      english: I've lived across from that lot for thirty-one years.
      korean: 저는 그 부지 맞은편에서 31년을 살았습니다.
    - id: s-6902-03
      speaker: Mr. Ward
      english: I have nothing against new housing, but six stories is completely out of scale.
      korean: 새 주택에 반대하는 건 아니지만 6층은 동네 규모에 전혀 안 맞습니다.
      notes:
        - phrase: I have nothing against
          meaning: ~에 반감은 없다
          explanation: 반대 의견을 내기 전에 오해를 막으려고 먼저 하는 말이에요.
    - id: s-6902-04
      speaker: Mr. Ward
      english: My vegetable garden would be in the shade by two in the afternoon.
      korean: 저희 텃밭은 오후 2시면 그늘이 질 겁니다.
    - id: s-6902-05
      speaker: Chair
      english: Thank you, and I believe the gentleman in the back has been waiting.
      korean: 감사합니다. 뒤에 계신 분이 기다리고 계셨던 것 같네요.
    - id: s-6902-06
      speaker: Daniel
      english: I grew up four blocks from here, and I work as a paramedic in town.
      korean: 저는 여기서 네 블록 떨어진 데서 자랐고 이 동네 구급대원입니다.
    - id: s-6902-07
      speaker: Daniel
      english: I'm thirty-four years old, and I'm still sleeping in my childhood bedroom.
      korean: 서른네 살인데 아직도 어릴 때 쓰던 방에서 잡니다.
    - id: s-6902-08
      speaker: Daniel
      english: With all due respect, we're weighing ninety homes against some tomatoes.
      korean: 외람되지만, 지금 집 90채와 토마토 몇 개를 저울질하고 있는 겁니다.
      notes:
        - phrase: With all due respect
          meaning: 외람되지만
          explanation: 형식은 공손하지만 곧 강한 반박이 나온다는 신호예요.
    - id: s-6902-09
      speaker: Mr. Ward
      english: That's a cheap shot, and you know it isn't only about the garden.
      korean: 그건 비겁한 공격이에요. 텃밭만의 문제가 아닌 거 알잖아요.
      notes:
        - phrase: a cheap shot
          meaning: 비열한 공격
          explanation: 상대의 약한 데를 부당하게 찌르는 말을 가리켜요.
    - id: s-6902-10
      speaker: Mr. Ward
      english: The school is overcrowded, and the pipes under that street are a century old.
      korean: 학교는 과밀이고 그 길 밑 배관은 100년이 됐습니다.
    - id: s-6902-11
      speaker: Daniel
      english: You're right, I shouldn't have put it that way.
      korean: 맞습니다, 그렇게 말씀드리면 안 되는 거였어요.
      notes:
        - phrase: put it that way
          meaning: 그런 식으로 말하다
          explanation: put에는 '말로 표현하다'라는 뜻이 있어요. 내용보다 말투를 사과할 때 좋아요.
    - id: s-6902-12
      speaker: Daniel
      english: But every project for ten years has been the wrong size or in the wrong place.
      korean: 하지만 10년 동안 모든 계획이 크기가 안 맞거나 위치가 안 맞는다고 했습니다.
    - id: s-6902-13
      speaker: Chair
      english: For the record, the developer would be required to replace those pipes.
      korean: 분명히 해 두자면, 그 배관은 시행사가 의무적으로 교체하게 됩니다.
      notes:
        - phrase: For the record
          meaning: 분명히 해 두자면
          explanation: 회의록에 남긴다는 데서 온 말로, 일상에서도 사실을 짚을 때 써요.
    - id: s-6902-14
      speaker: Mr. Ward
      english: We were promised a playground with the last development, and it never materialized.
      korean: 지난 개발 때도 놀이터를 약속받았는데 끝내 안 생겼습니다.
    - id: s-6902-15
      speaker: Chair
      english: That's a fair criticism, and we should have gotten it in writing.
      korean: 타당한 지적입니다. 그때 서면으로 받아 뒀어야 했습니다.
      notes:
        - phrase: in writing
          meaning: 서면으로
          explanation: 말로만 한 약속과 대비해 문서로 남긴다는 뜻이에요.
    - id: s-6902-16
      speaker: Mr. Ward
      english: And let's not pretend a paramedic could afford one of these places.
      korean: 그리고 구급대원이 이 집을 감당할 수 있을 것처럼 말하진 맙시다.
    - id: s-6902-17
      speaker: Mr. Ward
      english: The brochure shows a rooftop pool and a spa for dogs.
      korean: 홍보 책자엔 옥상 수영장에 반려견 스파까지 있어요.
    - id: s-6902-18
      speaker: Chair
      english: Eighteen of the units would be set aside for people on moderate incomes.
      korean: 그중 18세대는 중저소득층 몫으로 배정됩니다.
      notes:
        - phrase: set aside
          meaning: 따로 떼어 둔
          explanation: 돈, 시간, 물량을 특정 목적에 쓰려고 남겨 둘 때 써요.
    - id: s-6902-19
      speaker: Mr. Ward
      english: Eighteen is a drop in the bucket when the waiting list is over six hundred.
      korean: 대기자가 600명이 넘는데 18세대면 새 발의 피죠.
      notes:
        - phrase: a drop in the bucket
          meaning: 새 발의 피
          explanation: 필요한 양에 비해 턱없이 적다는 뜻이에요. 영국에서는 bucket 대신 ocean을 써요.
    - id: s-6902-20
      speaker: Daniel
      english: I agree, but the parking lot currently houses exactly zero.
      korean: 동의합니다. 그런데 지금 그 주차장엔 정확히 0명이 삽니다.
    - id: s-6902-21
      speaker: Daniel
      english: And whoever rents the expensive ones won't be outbidding me for the older places.
      korean: 그리고 비싼 집에 들어가는 사람들은 낡은 집을 두고 저와 경쟁하지 않겠죠.
    - id: s-6902-22
      speaker: Chair
      english: Mr. Ward, is there any version of this that you could live with?
      korean: 워드 선생님, 받아들이실 수 있는 수정안이 혹시 있을까요?
      notes:
        - phrase: live with
          meaning: 감수하다
          explanation: 마음에 꼭 들진 않아도 받아들일 수 있다는 타협의 말이에요.
    - id: s-6902-23
      speaker: Mr. Ward
      english: If it were four stories on our side, I might be persuaded.
      korean: 저희 쪽이 4층이라면 생각해 볼 수도 있겠습니다.
    - id: s-6902-24
      speaker: Daniel
      english: Wouldn't the affordable units be the first thing they'd cut to make up for it?
      korean: 그걸 메우려고 저렴한 세대부터 줄이지 않을까요?
    - id: s-6902-25
      speaker: Chair
      english: Not necessarily, if we let them go higher on the side facing the railroad.
      korean: 철로 쪽을 더 높이 짓게 해 주면 꼭 그렇진 않습니다.
      notes:
        - phrase: Not necessarily
          meaning: 꼭 그렇지는 않다
          explanation: 상대의 추론을 전부 부정하지 않고 예외가 있다고 말해요.
    - id: s-6902-26
      speaker: Mr. Ward
      english: I suppose the trains are unlikely to complain about the shade.
      korean: 기차가 그늘진다고 항의하진 않겠죠.
    - id: s-6902-27
      speaker: Daniel
      english: How long would a redesign set the whole thing back?
      korean: 설계를 바꾸면 전체 일정이 얼마나 늦어집니까?
    - id: s-6902-28
      speaker: Chair
      english: Roughly three months, as opposed to three years if this ends up in court.
      korean: 3개월쯤입니다. 소송으로 가면 3년이고요.
      notes:
        - phrase: as opposed to
          meaning: ~와 달리
          explanation: 두 선택지를 나란히 놓고 차이를 강조할 때 써요.
    - id: s-6902-29
      speaker: Daniel
      english: Then I'll break it to my mother that I'm staying a bit longer.
      korean: 그럼 어머니께 좀 더 얹혀살겠다고 말씀드려야겠네요.
    - id: s-6902-30
      speaker: Mr. Ward
      english: You're Linda's boy, aren't you? You used to steal those tomatoes.
      spoken: You're Linda's boy, aren't you? You yoost to steal those tomatoes.
      korean: 린다 씨네 아들 맞죠? 예전에 그 토마토 서리하던.
    - id: s-6902-31
      speaker: Chair
      english: On that note, I move that we ask for revised plans by April.
      korean: 그럼 이쯤에서, 4월까지 수정안을 받을 것을 제안합니다.

- id: d-6903
  level: B2
  topic: Current Events
  title: How green is this bottle?
  voices: { Lawyer: female, Marketer: male }
  sentences:
    - id: s-6903-00
      speaker: Marketer
      english: We'd like the label to say that the bottle is completely planet friendly.
      korean: 라벨에 이 병이 완전히 친환경이라고 넣고 싶어요.
    - id: s-6903-01
      speaker: Lawyer
      english: Regulators are cracking down on claims like that, so what's it based on?
      korean: 당국이 그런 문구를 단속하고 있어요. 근거가 뭐죠?
      notes:
        - phrase: cracking down on
          meaning: ~을 엄하게 단속하는
          explanation: 느슨하던 규제를 갑자기 강하게 집행할 때 뉴스에 자주 나와요.
    - id: s-6903-02
      speaker: Marketer
      english: The cap contains thirty percent recycled plastic, and we've added a leaf to the logo.
      korean: 뚜껑에 재생 플라스틱이 30퍼센트 들어갔고 로고에 나뭇잎도 넣었어요.
    - id: s-6903-03
      speaker: Lawyer
      english: That's practically the textbook definition of greenwashing.
      korean: 그건 거의 그린워싱의 교과서적인 사례인데요.
      notes:
        - phrase: greenwashing
          meaning: 위장 환경주의
          explanation: 잘못을 덮는다는 whitewash에 green을 합친 말이에요.
    - id: s-6903-04
      speaker: Marketer
      english: Our competitors have been saying far worse things for years.
      korean: 경쟁사들은 몇 년째 훨씬 심한 말도 하고 있잖아요.
    - id: s-6903-05
      speaker: Lawyer
      english: And two of them are being sued as we speak.
      korean: 그중 두 곳은 지금 이 순간에도 소송을 당하고 있고요.
      notes:
        - phrase: as we speak
          meaning: 바로 지금
          explanation: 이렇게 말하는 동안에도 진행 중이라는 뜻으로 진행형과 잘 어울려요.
    - id: s-6903-06
      speaker: Marketer
      english: So what could we say without landing ourselves in court?
      korean: 그럼 뭐라고 해야 법정에 안 가죠?
    - id: s-6903-07
      speaker: Lawyer
      english: You could say that the cap contains thirty percent recycled plastic.
      korean: 뚜껑에 재생 플라스틱이 30퍼센트 들어갔다고 하시면 돼요.
    - id: s-6903-08
      speaker: Marketer
      english: All right, I'll have the designers redo the label with that wording.
      korean: 알겠어요, 디자이너들에게 그 문구로 라벨을 다시 만들라고 할게요.

- id: d-6904
  level: B2
  topic: Current Events
  title: Within the margin of error
  voices: { Aide: male, Pollster: female }
  sentences:
    - id: s-6904-00
      speaker: Aide
      english: We're two points ahead, so can I tell the press we've taken the lead?
      spoken: We're two points ahead, so can I tell the press we've taken the leed?
      korean: 2포인트 앞서니까 언론에 선두로 올라섰다고 말해도 되죠?
    - id: s-6904-01
      speaker: Pollster
      english: That's well within the margin of error, so it's essentially a tie.
      korean: 오차 범위 안이라서 사실상 동률이에요.
      notes:
        - phrase: margin of error
          meaning: 오차 범위
          explanation: 여론 조사 보도의 단골 표현이에요. 범위 안은 within, 밖은 outside예요.
    - id: s-6904-02
      speaker: Aide
      english: You didn't sound this cautious when we were two points behind.
      korean: 2포인트 뒤질 땐 이렇게 신중하지 않으셨잖아요.
    - id: s-6904-03
      speaker: Pollster
      english: I said exactly the same thing, only that time you liked hearing it.
      korean: 똑같이 말했어요. 그땐 그 말이 듣기 좋으셨던 거죠.

- id: d-6905
  level: B2
  topic: Current Events
  title: Rejected by an algorithm
  voices: { Host: male, Researcher: female }
  sentences:
    - id: s-6905-00
      speaker: Host
      english: More employers are letting software screen applicants before a human ever sees them.
      korean: 사람이 보기도 전에 소프트웨어로 지원자를 거르는 기업이 늘고 있습니다.
    - id: s-6905-01
      speaker: Host
      english: Couldn't that actually be fairer than a tired manager with his own prejudices?
      korean: 편견 있고 피곤한 관리자보다는 오히려 공정할 수도 있지 않나요?
    - id: s-6905-02
      speaker: Researcher
      english: In theory, yes, but it learns from that same manager's past decisions.
      korean: 이론상으론 그렇지만, 바로 그 관리자의 과거 결정을 보고 배우거든요.
      notes:
        - phrase: In theory
          meaning: 이론상으로는
          explanation: 실제는 다르다는 말이 뒤따르기 쉬워요. 짝이 되는 말은 in practice예요.
    - id: s-6905-03
      speaker: Researcher
      english: One system we tested quietly penalized anyone with a gap in their employment.
      korean: 저희가 시험한 한 시스템은 경력 공백이 있으면 티 안 나게 감점했어요.
    - id: s-6905-04
      speaker: Host
      english: Which would rule out a lot of people who'd been caring for children or parents.
      korean: 그러면 아이나 부모를 돌보던 분들이 대거 배제되겠군요.
      notes:
        - phrase: rule out
          meaning: 배제하다
          explanation: 후보나 가능성을 고려 대상에서 빼는 것을 말해요.
    - id: s-6905-05
      speaker: Researcher
      english: Exactly, and nobody at the company had the slightest idea it was happening.
      korean: 맞아요. 그런데 회사에선 아무도 그 사실을 전혀 몰랐어요.
    - id: s-6905-06
      speaker: Host
      english: Would you go so far as to ban these tools altogether?
      korean: 이런 도구를 아예 금지해야 한다고까지 보십니까?
      notes:
        - phrase: go so far as to
          meaning: ~하기까지 하다
          explanation: 주장이 어느 선까지인지 묻거나 한계를 그을 때 써요.
    - id: s-6905-07
      speaker: Researcher
      english: No, because software is at least easier to test than a person's gut feeling.
      korean: 아니요. 적어도 사람의 직감보다는 검증하기 쉬우니까요.
    - id: s-6905-08
      speaker: Researcher
      english: I'd just make the testing mandatory and have the results published.
      korean: 다만 검증을 의무화하고 결과를 공개하게 하겠어요.

- id: d-6906
  level: B2
  topic: Current Events
  title: Second thoughts about nuclear power
  voices: { Judith: female, Arun: male }
  sentences:
    - id: s-6906-00
      speaker: Judith
      english: I can't believe that you, of all people, want to keep the nuclear plant open.
      korean: 다른 사람도 아니고 네가 원전을 계속 돌리자고 하다니 믿기지 않아.
      notes:
        - phrase: of all people
          meaning: 하필 그 사람이
          explanation: 가장 그럴 것 같지 않던 사람이라는 놀라움을 나타내요.
    - id: s-6906-01
      speaker: Judith
      english: We spent half our twenties marching against that thing.
      korean: 우리 20대 절반을 그거 반대 시위하면서 보냈잖아.
    - id: s-6906-02
      speaker: Arun
      english: I know, but if it closes now, we'll just burn more gas instead.
      korean: 알아. 그런데 지금 닫으면 그만큼 가스를 더 태울 뿐이야.
    - id: s-6906-03
      speaker: Judith
      english: Wind and solar are cheaper than they've ever been, and they're quicker to build.
      korean: 풍력이랑 태양광은 어느 때보다 싸고 짓는 것도 더 빨라.
    - id: s-6906-04
      speaker: Arun
      english: I'm all for them, but we can't yet store enough for a dark, windless week.
      korean: 나도 대찬성이야. 근데 흐리고 바람 없는 일주일을 버틸 만큼은 아직 저장을 못 해.
      notes:
        - phrase: I'm all for
          meaning: ~에 대찬성이다
          explanation: 찬성을 먼저 밝히고 but으로 단서를 달 때 많이 써요.
    - id: s-6906-05
      speaker: Judith
      english: And forty years on, we still haven't settled where the waste should go.
      korean: 그리고 40년이 지났는데도 폐기물을 어디에 둘지 못 정했지.
    - id: s-6906-06
      speaker: Judith
      english: We're simply kicking the can down the road to our grandchildren.
      korean: 그냥 손주들한테 문제를 미루는 거잖아.
      notes:
        - phrase: kicking the can
          meaning: 문제를 뒤로 미루는
          explanation: 깡통을 줍지 않고 차면서 가는 모습이에요. 보통 down the road가 따라와요.
    - id: s-6906-07
      speaker: Arun
      english: So is pumping carbon into the sky, and that worries me more.
      korean: 탄소를 하늘에 뿜는 것도 마찬가지고, 난 그게 더 걱정돼.
    - id: s-6906-08
      speaker: Judith
      english: Well, I'll be at the gate on Saturday with the same old sign.
      korean: 어쨌든 난 토요일에 그 옛날 팻말 들고 정문에 갈 거야.
    - id: s-6906-09
      speaker: Arun
      english: I'll be across the street, but I can still drive you there.
      korean: 난 길 건너편에 있겠지만, 거기까지 태워다 줄 수는 있어.

- id: d-6907
  level: B2
  topic: Current Events
  title: When insurers leave town
  voices: { Agent: female, Curtis: male }
  sentences:
    - id: s-6907-00
      speaker: Curtis
      english: I've never filed a single claim, so why is my home insurance being canceled?
      korean: 보험금을 청구한 적이 한 번도 없는데 왜 주택 보험이 해지되는 거죠?
      notes:
        - phrase: filed a single claim
          meaning: 보험금을 한 번이라도 청구했다
          explanation: 서류를 공식 접수할 때 file을 써요. a single은 부정을 강조해요.
    - id: s-6907-01
      speaker: Agent
      english: It's nothing personal. The company is pulling out of the entire county.
      korean: 고객님 때문이 아니에요. 회사가 이 카운티 전체에서 철수하거든요.
      notes:
        - phrase: pulling out of
          meaning: ~에서 철수하는
          explanation: 기업이 시장에서, 군대가 지역에서 빠질 때 모두 써요.
    - id: s-6907-02
      speaker: Agent
      english: Two bad wildfire seasons wiped out about twenty years of profit.
      korean: 두 해 동안의 대형 산불로 20년 치 이익이 날아갔어요.
    - id: s-6907-03
      speaker: Curtis
      english: I put on a metal roof and cleared every bush, just like they recommended.
      korean: 권하는 대로 금속 지붕도 올리고 덤불도 다 치웠는데요.
    - id: s-6907-04
      speaker: Agent
      english: Frankly, that ought to count for something, but their model only looks at the map.
      korean: 솔직히 그건 인정해 줘야 맞는데, 회사 모델은 지도만 봐요.
      notes:
        - phrase: count for something
          meaning: 어느 정도 인정받다
          explanation: 노력이나 경험이 헛되지 않고 가치가 있다는 뜻이에요.
    - id: s-6907-05
      speaker: Curtis
      english: Without coverage I can't keep my mortgage, and nobody will buy the place either.
      korean: 보험이 없으면 대출도 유지 못 하고 집을 살 사람도 없어요.
    - id: s-6907-06
      speaker: Agent
      english: There's a state plan as a last resort, though it's nearly triple the price.
      korean: 최후의 수단으로 주 정부 보험이 있긴 한데 값이 거의 세 배예요.
    - id: s-6907-07
      speaker: Curtis
      english: I always pictured climate change as a disaster, not a letter in the mail.
      korean: 기후 변화는 재난으로 올 줄 알았지, 우편물로 올 줄은 몰랐네요.
    - id: s-6907-08
      speaker: Agent
      english: I got the same letter on Monday, so let's fill out the forms together.
      korean: 저도 월요일에 같은 편지를 받았어요. 신청서 같이 쓰시죠.

- id: d-6908
  level: B2
  topic: Current Events
  title: First or right?
  voices: { Editor: female, Reporter: male }
  sentences:
    - id: s-6908-00
      speaker: Reporter
      english: I've got a recording of the mayor apparently accepting a bribe from a contractor.
      korean: 시장이 건설업자한테 뇌물을 받는 걸로 보이는 녹음을 입수했어요.
    - id: s-6908-01
      speaker: Editor
      english: Before you get carried away, where exactly did it come from?
      korean: 흥분하기 전에, 정확히 어디서 난 거예요?
      notes:
        - phrase: get carried away
          meaning: 들떠서 앞서 나가다
          explanation: 감정에 휩쓸려 도를 넘는다는 뜻이에요.
    - id: s-6908-02
      speaker: Reporter
      english: An anonymous account sent it to me about an hour ago.
      korean: 한 시간쯤 전에 익명 계정이 보냈어요.
    - id: s-6908-03
      speaker: Editor
      english: Three days before the election, and that doesn't strike you as a little convenient?
      korean: 선거 사흘 전인데, 타이밍이 너무 절묘하다는 생각 안 들어요?
      notes:
        - phrase: strike you as
          meaning: ~라는 인상을 주다
          explanation: 대상을 주어로 놓고, 느끼는 사람을 목적어로 써요.
    - id: s-6908-04
      speaker: Reporter
      english: I've interviewed him dozens of times, and I'd swear that's his voice.
      korean: 수십 번 인터뷰해 봤는데 맹세코 그 사람 목소리예요.
    - id: s-6908-05
      speaker: Editor
      english: My nephew could fake that voice on his laptop over lunch.
      korean: 그 정도 목소리는 우리 조카도 점심시간에 노트북으로 만들어요.
    - id: s-6908-06
      speaker: Reporter
      english: If we sit on this, somebody else is bound to run it tonight.
      korean: 우리가 쥐고만 있으면 오늘 밤 분명 다른 데서 내보낼 거예요.
      notes:
        - phrase: sit on this
          meaning: 공개하지 않고 묵히다
          explanation: 정보나 서류를 처리하지 않고 깔고 앉아 있다는 뜻이에요.
    - id: s-6908-07
      speaker: Editor
      english: Let them, because I'd rather be second than spend a year apologizing.
      korean: 그러라고 해요. 1년 내내 사과하느니 2등 하는 게 나아요.
    - id: s-6908-08
      speaker: Reporter
      english: Couldn't we publish it and make clear that it hasn't been verified?
      korean: 확인되지 않았다고 분명히 밝히고 내면 안 될까요?
    - id: s-6908-09
      speaker: Editor
      english: People would remember the accusation and skip right over the warning.
      korean: 사람들은 의혹만 기억하고 단서는 그냥 넘길 거예요.
    - id: s-6908-10
      speaker: Reporter
      english: But suppose it's real, and voters only find out after he's been reelected.
      korean: 하지만 이게 진짜인데 시장이 재선된 뒤에야 유권자들이 알게 되면요?
      notes:
        - phrase: suppose
          meaning: ~라고 가정해 보다
          explanation: 문장 앞에 놓으면 What if처럼 가정을 던지는 말이 돼요.
    - id: s-6908-11
      speaker: Editor
      english: That possibility will keep me up tonight, which is why we're not dropping it.
      korean: 그 가능성 때문에 나도 오늘 잠 못 잘 거예요. 그러니까 이 건을 접지는 않아요.
    - id: s-6908-12
      speaker: Editor
      english: Does he mention anything on the tape that we could check independently?
      korean: 녹음에 우리가 따로 확인할 수 있는 내용이 나와요?
    - id: s-6908-13
      speaker: Reporter
      english: He refers to a dinner at the harbor on the ninth of May.
      korean: 5월 9일에 항구에서 한 저녁 식사 얘기를 해요.
    - id: s-6908-14
      speaker: Editor
      english: Then get hold of his schedule, and send the file to two audio experts.
      korean: 그럼 시장 일정을 확보하고 파일은 음향 전문가 두 명한테 보내요.
      notes:
        - phrase: get hold of
          meaning: 구하다, 손에 넣다
          explanation: 뒤에 사람이 오면 연락이 닿는다는 뜻이 돼요.
    - id: s-6908-15
      speaker: Reporter
      english: And if it all checks out by tomorrow afternoon?
      korean: 내일 오후까지 전부 사실로 확인되면요?
      notes:
        - phrase: checks out
          meaning: 사실로 확인되다
          explanation: 이야기나 알리바이가 주어일 때는 검증을 통과한다는 뜻이에요.
    - id: s-6908-16
      speaker: Editor
      english: We give him a chance to respond, and then you get the front page.
      korean: 시장한테 반론 기회를 주고, 그다음엔 1면을 줄게요.
    - id: s-6908-17
      speaker: Editor
      english: And if it doesn't, I want to know who tried to use us.
      korean: 아니라면, 누가 우리를 이용하려 했는지 알아내고요.

- id: d-6909
  level: B2
  topic: Current Events
  title: Free money for a year
  voices: { Leon: male, Farah: female }
  sentences:
    - id: s-6909-00
      speaker: Leon
      english: Your city handed people five hundred dollars a month with no strings attached?
      korean: 그쪽 시에서는 아무 조건 없이 매달 500달러를 줬다고요?
      notes:
        - phrase: no strings attached
          meaning: 아무 조건 없이
          explanation: 뒤에 달린 끈, 곧 따라붙는 의무가 없다는 뜻이에요.
    - id: s-6909-01
      speaker: Leon
      english: I'd have thought half of them would quit their jobs on the spot.
      korean: 절반은 그 자리에서 일을 그만둘 줄 알았는데요.
    - id: s-6909-02
      speaker: Farah
      english: Hardly anyone did, since you can't exactly retire on that amount.
      korean: 그런 사람은 거의 없었어요. 그 돈으로 은퇴할 순 없으니까요.
    - id: s-6909-03
      speaker: Farah
      english: Most of it went toward groceries, car repairs, and paying off debt.
      korean: 대부분 식료품, 차 수리, 빚 갚는 데 들어갔어요.
      notes:
        - phrase: went toward
          meaning: ~에 쓰였다
          explanation: 돈이 어떤 비용의 일부로 보태졌을 때 toward를 써요.
    - id: s-6909-04
      speaker: Leon
      english: But they knew it would end after a year, which must have affected their behavior.
      korean: 하지만 1년이면 끝난다는 걸 알았으니 그게 행동에 영향을 줬겠죠.
    - id: s-6909-05
      speaker: Farah
      english: I'll grant you that, and it's the biggest weakness of trials like ours.
      korean: 그건 인정해요. 저희 같은 실험의 가장 큰 약점이죠.
      notes:
        - phrase: I'll grant you that
          meaning: 그 점은 인정할게요
          explanation: 토론에서 상대 주장의 일부만 받아들일 때 써요.
    - id: s-6909-06
      speaker: Leon
      english: And paying a thousand people is one thing, but paying everyone is another.
      korean: 그리고 천 명한테 주는 것과 전 국민한테 주는 건 다른 문제고요.
    - id: s-6909-07
      speaker: Farah
      english: I never claimed we'd solved the question of how to fund it.
      korean: 재원 문제를 풀었다고 한 적은 없어요.
    - id: s-6909-08
      speaker: Farah
      english: I'd just like the debate to move on from whether people are lazy.
      korean: 다만 사람이 게으르냐 아니냐 하는 논쟁은 이제 넘어갔으면 해요.

- id: d-6910
  level: B2
  topic: Current Events
  title: Cameras that know your face
  voices: { Tomas: male, Adele: female }
  sentences:
    - id: s-6910-00
      speaker: Tomas
      english: I don't see the problem with facial recognition if you've got nothing to hide.
      korean: 숨길 게 없으면 얼굴 인식이 뭐가 문제인지 모르겠어.
    - id: s-6910-01
      speaker: Adele
      english: You've got nothing to hide either, and yet you own curtains.
      korean: 너도 숨길 거 없는데 집에 커튼은 있잖아.
      notes:
        - phrase: and yet
          meaning: 그런데도
          explanation: but보다 앞뒤의 모순을 더 또렷하게 드러내요.
    - id: s-6910-02
      speaker: Tomas
      english: A train station isn't my living room, and it could help find missing children.
      korean: 기차역은 우리 집 거실이 아니고, 실종 아동 찾는 데 도움이 될 수도 있잖아.
    - id: s-6910-03
      speaker: Adele
      english: If it were limited to that, I doubt anyone would object.
      korean: 거기에만 쓴다면 반대할 사람은 없을걸.
    - id: s-6910-04
      speaker: Adele
      english: But once it's in place, what's to stop them from tracking who attends a protest?
      korean: 근데 일단 설치되고 나면 시위 참가자를 추적하는 걸 뭘로 막아?
      notes:
        - phrase: what's to stop
          meaning: 무엇이 막겠는가
          explanation: 막을 장치가 없다는 걱정을 질문 형태로 말하는 거예요.
    - id: s-6910-05
      speaker: Tomas
      english: That's a slippery slope argument, and you could make it about almost any technology.
      korean: 그건 비약이야. 그런 말은 거의 모든 기술에 할 수 있어.
      notes:
        - phrase: slippery slope
          meaning: 걷잡을 수 없는 내리막
          explanation: 작은 허용이 최악의 결과로 이어진다는 논리를 가리켜요.
    - id: s-6910-06
      speaker: Adele
      english: Then you won't mind requiring a judge's approval for every search.
      korean: 그럼 조회할 때마다 판사 허가를 받게 해도 괜찮겠네.
    - id: s-6910-07
      speaker: Tomas
      english: I've always assumed that was already the case, to be honest.
      korean: 솔직히 이미 그런 줄 알았는데.
    - id: s-6910-08
      speaker: Adele
      english: So has nearly everyone, but it's nowhere in the proposal.
      korean: 거의 다들 그렇게 아는데, 계획안 어디에도 그런 내용은 없어.

- id: d-6911
  level: B2
  topic: Current Events
  title: A stadium on the taxpayers' dime
  voices: { Roy: male, Simran: female }
  sentences:
    - id: s-6911-00
      speaker: Roy
      english: The team's threatening to leave unless the city pays for a new stadium.
      korean: 시에서 새 경기장을 안 지어 주면 구단이 떠나겠다고 으름장을 놓고 있대.
    - id: s-6911-01
      speaker: Simran
      english: Why should taxpayers foot the bill when the owner is a billionaire?
      korean: 구단주가 억만장자인데 왜 납세자가 돈을 대야 해?
      notes:
        - phrase: foot the bill
          meaning: 비용을 떠안다
          explanation: 내키지 않는 큰돈을 대신 낸다는 느낌이 있어요.
    - id: s-6911-02
      speaker: Simran
      english: Economists can barely agree on anything, and even they say it rarely pays off.
      korean: 좀처럼 의견이 안 맞는 경제학자들도 그건 본전 뽑기 어렵다고 하잖아.
      notes:
        - phrase: pays off
          meaning: 들인 만큼 성과를 내다
          explanation: 투자나 노력이 주어일 때의 뜻이에요. 빚이 목적어면 '다 갚다'예요.
    - id: s-6911-03
      speaker: Roy
      english: My head knows you're right, but my father and I had seats there for thirty years.
      korean: 머리로는 네 말이 맞는 거 아는데, 아버지랑 30년을 다닌 팀이란 말이야.

- id: d-6912
  level: B2
  topic: Current Events
  title: What tariffs mean for a bike maker
  voices: { Reporter: male, Owner: female }
  sentences:
    - id: s-6912-00
      speaker: Reporter
      english: You build bicycles locally, so I assume you welcome higher tariffs on imports.
      korean: 국내에서 자전거를 만드시니 수입 관세 인상을 반기실 것 같은데요.
    - id: s-6912-01
      speaker: Owner
      english: You'd expect so, but it's turned out to be a double-edged sword.
      korean: 그럴 것 같지만 겪어 보니 양날의 검이에요.
      notes:
        - phrase: a double-edged sword
          meaning: 양날의 검
          explanation: 득과 실이 함께 있다는 뜻이에요. sword의 w는 발음하지 않아요.
    - id: s-6912-02
      speaker: Owner
      english: Foreign bikes cost more now, but so do the gears and tires I import.
      spoken: Foreign bikes cost more now, but so do the gears and tires I importt.
      korean: 외국 자전거가 비싸졌지만 제가 수입하는 기어와 타이어도 비싸졌거든요.
    - id: s-6912-03
      speaker: Reporter
      english: Isn't the whole point to encourage you to buy those parts at home?
      korean: 그 부품을 국내에서 사게 하려는 게 본래 취지 아닌가요?
    - id: s-6912-04
      speaker: Owner
      english: I'd love to, but nobody here has made them in decades.
      korean: 저도 그러고 싶은데 국내에선 수십 년째 만드는 데가 없어요.
    - id: s-6912-05
      speaker: Reporter
      english: Supporters would argue that factories will come back if we give it time.
      korean: 찬성하는 쪽은 시간을 두면 공장이 돌아올 거라고 할 텐데요.
    - id: s-6912-06
      speaker: Owner
      english: They may well be right, provided the policy outlasts the next election.
      korean: 그 말이 맞을 수도 있죠. 정책이 다음 선거 뒤에도 유지된다면요.
      notes:
        - phrase: may well
          meaning: 충분히 ~일 수 있다
          explanation: may만 쓸 때보다 가능성을 더 높게 본다는 뜻이에요.
    - id: s-6912-07
      speaker: Reporter
      english: In the meantime, will you be passing the cost on to your customers?
      korean: 그동안은 비용을 소비자에게 넘기실 건가요?
      notes:
        - phrase: passing the cost on
          meaning: 비용을 전가하는
          explanation: 오른 원가를 판매가에 반영한다는 경제 기사 표현이에요.
    - id: s-6912-08
      speaker: Owner
      english: About half of it, and the rest is coming out of my own salary.
      korean: 절반쯤은요. 나머지는 제 월급에서 나가고요.

- id: d-6913
  level: B2
  topic: Current Events
  title: Dad has gone down a rabbit hole
  voices: { Nina: female, Eric: male }
  sentences:
    - id: s-6913-00
      speaker: Nina
      english: Dad sent me eleven videos last night about how the government controls the weather.
      korean: 아빠가 어젯밤에 정부가 날씨를 조종한다는 영상을 열한 개나 보내셨어.
    - id: s-6913-01
      speaker: Eric
      english: He's really gone down the rabbit hole since he retired, hasn't he?
      korean: 은퇴하신 뒤로 정말 그쪽에 푹 빠지셨지?
      notes:
        - phrase: down the rabbit hole
          meaning: 헤어나기 힘들게 빠져든
          explanation: "'이상한 나라의 앨리스'에서 온 말로, 인터넷에서 꼬리를 물고 빠져들 때 써요."
    - id: s-6913-02
      speaker: Nina
      english: I wrote him a three-page reply with sources for every single point.
      korean: 항목마다 출처까지 달아서 세 쪽짜리 답장을 보냈어.
    - id: s-6913-03
      speaker: Eric
      english: And I take it he thanked you and changed his mind immediately.
      korean: 그래서 아빠가 고맙다며 바로 생각을 바꾸셨겠네.
      notes:
        - phrase: I take it
          meaning: ~라는 거겠지
          explanation: 짐작을 확인하는 말인데, 여기서는 반어적으로 썼어요.
    - id: s-6913-04
      speaker: Nina
      english: He said it was sad that I'd been so thoroughly brainwashed.
      korean: 내가 그렇게 철저히 세뇌당해서 슬프시대.
    - id: s-6913-05
      speaker: Eric
      english: The harder you push, the more he's going to dig in his heels.
      korean: 세게 밀어붙일수록 더 고집을 부리실 거야.
      notes:
        - phrase: dig in his heels
          meaning: 완강하게 버티다
          explanation: 끌려가지 않으려고 발뒤꿈치를 땅에 박는 모습이에요.
    - id: s-6913-06
      speaker: Nina
      english: So we're supposed to just nod along while he believes complete nonsense?
      korean: 그럼 말도 안 되는 걸 믿으시는데 고개만 끄덕이라고?
    - id: s-6913-07
      speaker: Eric
      english: No, but nobody has ever been humiliated into agreeing with their own daughter.
      korean: 아니, 근데 딸한테 망신당하고 나서 동의하는 사람은 없어.
    - id: s-6913-08
      speaker: Nina
      english: He taught science for thirty years, which is what I can't get over.
      korean: 30년 동안 과학을 가르치신 분이잖아. 난 그게 도저히 납득이 안 돼.
      notes:
        - phrase: can't get over
          meaning: 도무지 믿기지 않다
          explanation: 충격이나 놀라움이 가시지 않을 때 써요.
    - id: s-6913-09
      speaker: Eric
      english: He also had a room full of people listening to him every day.
      korean: 매일 교실 가득 아빠 말을 들어 주는 사람들이 있었던 분이기도 하지.
    - id: s-6913-10
      speaker: Eric
      english: Now the only ones who ask for his opinion are strangers in that forum.
      korean: 이제 아빠 의견을 묻는 건 그 게시판의 모르는 사람들뿐이야.
    - id: s-6913-11
      speaker: Nina
      english: It hadn't occurred to me that this might be about feeling left out.
      korean: 소외감 때문일 수도 있다는 생각은 못 했어.
      notes:
        - phrase: hadn't occurred to me
          meaning: 미처 생각하지 못했다
          explanation: 생각이 주어가 되어 나에게 떠오른다는 구조예요.
    - id: s-6913-12
      speaker: Eric
      english: Last week I asked him what evidence would convince him he was wrong.
      korean: 지난주에 어떤 증거가 있으면 틀렸다고 인정하시겠냐고 여쭤봤거든.
    - id: s-6913-13
      speaker: Eric
      english: He went quiet and said that's what he used to ask his students.
      spoken: He went quiet and said that's what he yoost to ask his students.
      korean: 한참 말이 없으시더니 예전에 학생들한테 하던 질문이라고 하시더라.
    - id: s-6913-14
      speaker: Nina
      english: That's more progress than I've made in six months of arguing.
      korean: 내가 6개월 싸운 것보다 진전이 있네.
    - id: s-6913-15
      speaker: Eric
      english: When was the last time you called him about anything else?
      korean: 다른 일로 아빠한테 전화한 게 언제가 마지막이야?
    - id: s-6913-16
      speaker: Nina
      english: Point taken. He'd love to tell me why my lemon tree is dying.
      korean: 무슨 말인지 알겠어. 우리 집 레몬 나무가 왜 죽어 가는지는 아빠가 신나서 알려 주실 거야.
      notes:
        - phrase: Point taken
          meaning: 지적을 받아들일게
          explanation: 찔리는 말을 듣고 반박 없이 인정할 때 써요.
    - id: s-6913-17
      speaker: Eric
      english: Call him tonight, and don't bring up the videos unless he does.
      korean: 오늘 밤에 전화드려. 아빠가 먼저 꺼내시지 않으면 영상 얘기는 하지 말고.

- id: d-6914
  level: B2
  topic: Current Events
  title: A data center next door
  voices: { Mayor: female, Developer: male, Rancher: male-2 }
  sentences:
    - id: s-6914-00
      speaker: Developer
      english: This data center would be the largest investment in the history of your county.
      korean: 이 데이터 센터는 이 카운티 역사상 최대 투자가 될 겁니다.
    - id: s-6914-01
      speaker: Mayor
      english: How many permanent jobs are we talking about once construction wraps up?
      korean: 공사가 끝나고 나면 상시 일자리는 몇 개나 되는 겁니까?
      notes:
        - phrase: wraps up
          meaning: 마무리되다
          explanation: 공사, 회의, 촬영이 끝날 때 finish 대신 편하게 써요.
    - id: s-6914-02
      speaker: Developer
      english: Admittedly only about forty, but the tax revenue would transform your schools.
      korean: 솔직히 40개 정도뿐이지만 세수로 학교가 확 달라질 겁니다.
      notes:
        - phrase: Admittedly
          meaning: 인정하건대
          explanation: 불리한 사실을 먼저 인정하고 반론으로 넘어갈 때 써요.
    - id: s-6914-03
      speaker: Rancher
      english: What I want to know is how much water it takes to cool the thing.
      korean: 제가 알고 싶은 건 그걸 식히는 데 물이 얼마나 드느냐는 겁니다.
    - id: s-6914-04
      speaker: Developer
      english: I'm not at liberty to share that figure, as it's commercially sensitive.
      korean: 그 수치는 영업상 민감해서 말씀드릴 수 없습니다.
      notes:
        - phrase: not at liberty to
          meaning: ~할 권한이 없는
          explanation: 알고는 있지만 밝힐 수 없다는 격식 있는 거절이에요.
    - id: s-6914-05
      speaker: Rancher
      english: My well has dropped twelve feet, so I'm feeling fairly sensitive myself.
      korean: 우리 우물 수위가 12피트나 내려가서 저도 꽤 민감합니다.
    - id: s-6914-06
      speaker: Mayor
      english: We could really use that money, but I won't ask people to vote blind.
      korean: 그 돈이 정말 아쉽긴 하지만 주민들께 모르는 채로 표결하라고는 못 합니다.
    - id: s-6914-07
      speaker: Developer
      english: There is a design that uses far less water, although it's considerably more expensive.
      korean: 물을 훨씬 덜 쓰는 설계가 있긴 한데 비용이 상당히 더 듭니다.
    - id: s-6914-08
      speaker: Mayor
      english: Then bring us that one, along with the numbers, and we'll talk.
      korean: 그럼 그 설계를 수치와 함께 가져오세요. 그때 얘기합시다.

- id: d-6915
  level: B2
  topic: Current Events
  title: Meat without the animal
  voices: { Chef: male, Vera: female }
  sentences:
    - id: s-6915-00
      speaker: Chef
      english: As a vegetarian, would you eat chicken that had been grown in a lab?
      korean: 채식하시는 입장에서, 실험실에서 배양한 닭고기는 드시겠어요?
    - id: s-6915-01
      speaker: Vera
      english: Ethically I can't find much to object to, but it still gives me the creeps.
      korean: 윤리적으로는 딱히 반대할 게 없는데 그래도 좀 꺼림칙해요.
      notes:
        - phrase: gives me the creeps
          meaning: 소름 끼치게 하다
          explanation: 이유를 설명하기 힘든 본능적인 거부감을 말해요.
    - id: s-6915-02
      speaker: Chef
      english: People around here felt the same way about raw fish when I started out.
      korean: 제가 일 시작할 때 이 동네 사람들은 생선회를 두고도 그랬어요.
    - id: s-6915-03
      speaker: Vera
      english: Then ask me again in ten years, once everyone else has gone first.
      korean: 그럼 남들이 다 먹어 본 뒤에, 10년 있다 다시 물어봐 주세요.

- id: d-6916
  level: B2
  topic: Current Events
  title: An age limit for social media
  voices: { Host: female, Doctor: male, Student: male-2 }
  sentences:
    - id: s-6916-00
      speaker: Host
      english: Should children under sixteen be kept off social media by law?
      korean: 16세 미만의 소셜 미디어 이용을 법으로 막아야 할까요?
      notes:
        - phrase: social media
          meaning: 소셜 미디어
          explanation: 우리가 흔히 쓰는 SNS는 영어권에서 잘 통하지 않아요.
    - id: s-6916-01
      speaker: Doctor
      english: These apps are designed to be addictive, and parents are fighting a losing battle.
      korean: 이 앱들은 중독되게 설계돼 있고 부모들은 승산 없는 싸움을 하고 있습니다.
      notes:
        - phrase: fighting a losing battle
          meaning: 승산 없는 싸움을 하는
          explanation: 애써도 결국 질 것이 뻔한 상황을 말해요.
    - id: s-6916-02
      speaker: Student
      english: I don't dispute that, but my classmates would get around a ban in five minutes.
      korean: 그건 부정하지 않지만 저희 반 애들은 5분이면 금지를 피해 갈 거예요.
      notes:
        - phrase: get around
          meaning: (규제를) 피해 가다
          explanation: 규칙을 정면으로 어기기보다 빈틈으로 돌아간다는 뜻이에요.
    - id: s-6916-03
      speaker: Doctor
      english: Some teenagers get hold of alcohol, too, yet we still have a drinking age.
      korean: 술을 구하는 청소년도 있지만 그래도 음주 연령 제한은 두잖아요.
    - id: s-6916-04
      speaker: Student
      english: But alcohol doesn't help you study or find people who understand you.
      korean: 하지만 술은 공부를 도와주거나 나를 이해해 줄 사람을 찾아 주진 않죠.
    - id: s-6916-05
      speaker: Student
      english: When I was in the hospital for a year, it was my entire social life.
      korean: 제가 1년 입원했을 땐 그게 제 인간관계의 전부였어요.
    - id: s-6916-06
      speaker: Host
      english: So what would you have lawmakers do instead?
      korean: 그럼 의원들이 대신 뭘 하면 좋겠어요?
    - id: s-6916-07
      speaker: Student
      english: Go after the endless scrolling and the midnight notifications rather than after us.
      korean: 저희 말고 무한 스크롤이랑 한밤중 알림을 규제해 주세요.
    - id: s-6916-08
      speaker: Doctor
      english: I'd settle for that, if I believed the companies would actually comply.
      korean: 기업들이 정말 따를 거라고 믿을 수만 있다면 저도 그걸로 만족하겠습니다.
      notes:
        - phrase: settle for
          meaning: 아쉬운 대로 받아들이다
          explanation: 원하던 것보다 못한 차선을 택할 때 써요.
    - id: s-6916-09
      speaker: Host
      english: We'll put that to one of those companies right after the break.
      korean: 광고 후에 그 기업 중 한 곳에 직접 물어보겠습니다.

- id: d-6917
  level: B2
  topic: Current Events
  title: Why not live in empty offices?
  voices: { Architect: female, Hugo: male }
  sentences:
    - id: s-6917-00
      speaker: Hugo
      english: Half the offices downtown are empty, and there's a housing shortage.
      korean: 도심 사무실은 절반이 비었고 집은 모자라잖아요.
    - id: s-6917-01
      speaker: Hugo
      english: Turning one into the other seems like a no-brainer to me.
      korean: 사무실을 집으로 바꾸는 건 고민할 것도 없어 보이는데요.
      notes:
        - phrase: a no-brainer
          meaning: 고민할 필요도 없는 일
          explanation: 머리를 쓸 필요가 없을 만큼 답이 뻔한 결정을 말해요.
    - id: s-6917-02
      speaker: Architect
      english: I hear that at every dinner party, but it's easier said than done.
      korean: 모임마다 듣는 얘긴데 말처럼 쉽지가 않아요.
      notes:
        - phrase: easier said than done
          meaning: 말은 쉽지만
          explanation: 좋은 제안이지만 실행이 어렵다고 답할 때 통째로 써요.
    - id: s-6917-03
      speaker: Architect
      english: Modern office floors are so deep that most bedrooms wouldn't have a window.
      korean: 요즘 사무실은 층이 워낙 넓어서 침실 대부분에 창이 안 나와요.
    - id: s-6917-04
      speaker: Hugo
      english: I suppose you'd need a lot more bathrooms than two per floor, too.
      korean: 화장실도 층마다 두 개보다는 훨씬 많아야겠네요.
    - id: s-6917-05
      speaker: Architect
      english: By the time you've redone the plumbing, it's often cheaper to tear it down.
      korean: 배관까지 다시 하고 나면 차라리 허무는 게 더 쌀 때가 많아요.
      notes:
        - phrase: tear it down
          meaning: 철거하다
          explanation: 이때 tear는 '티어'가 아니라 '테어'로 읽어요.
    - id: s-6917-06
      speaker: Hugo
      english: So the politicians who keep promising this are just making it up?
      korean: 그럼 이걸 자꾸 약속하는 정치인들은 그냥 지어내는 거예요?
    - id: s-6917-07
      speaker: Architect
      english: Not entirely, since narrow buildings from before air conditioning convert beautifully.
      korean: 꼭 그렇진 않아요. 에어컨이 없던 시절의 폭 좁은 건물은 개조가 아주 잘돼요.
    - id: s-6917-08
      speaker: Architect
      english: It's a useful part of the answer, just a much smaller part than advertised.
      korean: 해법의 일부인 건 맞아요. 홍보하는 것보다 훨씬 작은 일부일 뿐이죠.

- id: d-6918
  level: B2
  topic: Current Events
  title: Do opera fans really live longer?
  voices: { Wanda: female, Jiho: male }
  sentences:
    - id: s-6918-00
      speaker: Wanda
      english: A new study says people who go to the opera live five years longer.
      korean: 새 연구에 따르면 오페라 보러 다니는 사람이 5년 더 산대.
    - id: s-6918-01
      speaker: Jiho
      english: I'd take that with a grain of salt, given who can afford the tickets.
      korean: 그 표를 살 수 있는 사람이 누군지 생각하면 걸러 들어야 할걸.
      notes:
        - phrase: with a grain of salt
          meaning: 곧이곧대로 믿지 않고
          explanation: take와 함께 써서 정보를 적당히 의심하며 들으라고 할 때 써요.
    - id: s-6918-02
      speaker: Wanda
      english: So you're saying it's the money keeping them alive rather than the music.
      korean: 그러니까 음악이 아니라 돈 덕에 오래 산다는 거구나.
    - id: s-6918-03
      speaker: Jiho
      english: Either that, or it only feels five years longer.
      korean: 그거 아니면 그냥 5년 더 길게 느껴지는 거겠지.

- id: d-6919
  level: B2
  topic: Current Events
  title: An apology that isn't one
  voices: { Adviser: female, Executive: male }
  sentences:
    - id: s-6919-00
      speaker: Executive
      english: The statement says we regret that some customers may have felt inconvenienced.
      korean: 입장문엔 일부 고객이 불편을 느끼셨을 수 있어 유감이라고 썼어요.
    - id: s-6919-01
      speaker: Adviser
      english: You left ten thousand people stranded in airports, and it's leading every newscast.
      korean: 만 명을 공항에 발 묶이게 하셨고 지금 모든 뉴스의 첫 소식이에요.
      notes:
        - phrase: stranded
          meaning: 발이 묶인
          explanation: 교통편이 끊겨 오도 가도 못하는 상황을 전할 때 써요.
    - id: s-6919-02
      speaker: Adviser
      english: If you release that, you'll only be adding fuel to the fire.
      korean: 그걸 내시면 불난 집에 부채질하는 꼴이에요.
      notes:
        - phrase: adding fuel to the fire
          meaning: 불난 데 기름을 붓는
          explanation: 이미 화난 사람들을 더 자극한다는 뜻이에요.
    - id: s-6919-03
      speaker: Executive
      english: Our lawyers insist that we avoid anything resembling an admission of fault.
      korean: 변호사들이 과실 인정처럼 보이는 말은 절대 하지 말래요.
    - id: s-6919-04
      speaker: Adviser
      english: Their job is to win in court, whereas mine is to make sure you still have passengers.
      korean: 그분들 일은 재판에서 이기는 거고, 제 일은 승객이 남아 있게 하는 거예요.
    - id: s-6919-05
      speaker: Executive
      english: Couldn't we at least mention that the weather played a part?
      korean: 날씨 탓도 있었다는 말 정도는 해도 되지 않아요?
    - id: s-6919-06
      speaker: Adviser
      english: Every other airline flew through the same weather, and reporters know it.
      korean: 다른 항공사는 다 같은 날씨에 운항했고 기자들도 알아요.
    - id: s-6919-07
      speaker: Adviser
      english: Own up to it, explain what broke, and say when people will get their money back.
      korean: 잘못을 인정하고, 뭐가 고장 났는지 설명하고, 언제 환불되는지 말씀하세요.
      notes:
        - phrase: Own up to
          meaning: 깨끗이 시인하다
          explanation: 숨기고 싶은 잘못을 자기 책임으로 인정할 때 써요.
    - id: s-6919-08
      speaker: Executive
      english: All right, draft it, and I'll read it on camera myself.
      korean: 알겠어요, 초안 써 줘요. 카메라 앞에서 내가 직접 읽을게요.

- id: d-6920
  level: B2
  topic: Current Events
  title: Should voting be compulsory?
  voices: { Professor: male, Imani: female }
  sentences:
    - id: s-6920-00
      speaker: Professor
      english: Turnout in the last local election was barely twenty-five percent.
      korean: 지난 지방 선거 투표율은 겨우 25퍼센트였습니다.
      notes:
        - phrase: Turnout
          meaning: 투표율, 참석자 수
          explanation: 사람들이 모여든다는 turn out에서 온 명사로, 앞에 강세가 있어요.
    - id: s-6920-01
      speaker: Professor
      english: Would anyone care to make the case for fining people who stay home?
      korean: 투표 안 한 사람에게 과태료를 물리자는 주장을 해 볼 사람 있나요?
      notes:
        - phrase: make the case for
          meaning: ~을 옹호하는 논거를 대다
          explanation: 여기서 case는 '경우'가 아니라 근거를 갖춘 주장이에요.
    - id: s-6920-02
      speaker: Imani
      english: Politicians ignore my generation because they know we won't show up.
      korean: 정치인들은 저희 세대가 투표하러 안 올 걸 아니까 무시해요.
    - id: s-6920-03
      speaker: Imani
      english: If everyone had to vote, they'd have no choice but to listen.
      korean: 모두가 투표해야 한다면 귀를 기울일 수밖에 없겠죠.
    - id: s-6920-04
      speaker: Professor
      english: Let me play devil's advocate and suggest that freedom includes the right not to care.
      korean: 일부러 반론을 해 보죠. 자유에는 관심을 안 가질 권리도 포함되지 않을까요.
      notes:
        - phrase: play devil's advocate
          meaning: 일부러 반대편에 서다
          explanation: 내 진짜 의견은 아니지만 논리를 시험해 보겠다는 뜻이에요.
    - id: s-6920-05
      speaker: Imani
      english: You could still hand in a blank ballot, so nobody's forced to pick a side.
      korean: 백지로 내도 되니까 한쪽을 고르라고 강요받는 사람은 없어요.
    - id: s-6920-06
      speaker: Professor
      english: Wouldn't the fines fall hardest on people who are working two jobs?
      korean: 과태료 부담은 투잡 뛰는 사람들한테 제일 크지 않을까요?
    - id: s-6920-07
      speaker: Imani
      english: They might, unless you made voting so easy that it took five minutes.
      korean: 5분이면 끝날 만큼 투표를 쉽게 만들지 않는 한 그럴 수 있죠.
    - id: s-6920-08
      speaker: Professor
      english: And if it were that easy, would you still need the fine?
      korean: 그렇게 쉬워져도 과태료가 필요할까요?
    - id: s-6920-09
      speaker: Imani
      english: Possibly not, so I'd want to try making it easier first.
      korean: 아닐 수도 있겠네요. 그러니 먼저 투표를 쉽게 만드는 것부터 해 보고 싶어요.

- id: d-6921
  level: B2
  topic: Current Events
  title: Is the app my boss?
  voices: { Tanya: female, Bashir: male }
  sentences:
    - id: s-6921-00
      speaker: Tanya
      english: Have you been following the court case about whether we count as employees?
      korean: 우리가 근로자에 해당하느냐 하는 재판 소식 챙겨 보고 있어?
      notes:
        - phrase: following
          meaning: (소식을) 계속 챙겨 보는
          explanation: 사건이나 경기의 진행을 꾸준히 지켜본다는 뜻이에요.
    - id: s-6921-01
      speaker: Bashir
      english: I have, and frankly I'm hoping the drivers lose.
      korean: 응, 솔직히 난 기사들 쪽이 졌으면 좋겠어.
    - id: s-6921-02
      speaker: Bashir
      english: The moment we're employees, they'll put us on fixed shifts.
      korean: 근로자가 되는 순간 근무 시간을 고정할 테니까.
    - id: s-6921-03
      speaker: Tanya
      english: The app sets your pay and punishes you for turning down orders.
      korean: 앱이 네 수당도 정하고 콜 거절하면 불이익도 주잖아.
    - id: s-6921-04
      speaker: Tanya
      english: If that isn't a boss, I don't know what is.
      korean: 그게 상사가 아니면 뭐가 상사야.
    - id: s-6921-05
      speaker: Bashir
      english: Maybe, but no boss ever let me drop everything when my son got sick.
      korean: 그럴지도. 근데 애 아플 때 만사 제치고 가게 해 준 상사는 없었어.
      notes:
        - phrase: drop everything
          meaning: 만사를 제쳐 두다
          explanation: 급한 일 때문에 하던 일을 즉시 멈춘다는 뜻이에요.
    - id: s-6921-06
      speaker: Tanya
      english: I felt the same until I broke my wrist and earned nothing for two months.
      korean: 나도 손목 부러져서 두 달 동안 한 푼도 못 벌기 전까진 그랬어.
    - id: s-6921-07
      speaker: Bashir
      english: I just don't see why it has to be either flexibility or a safety net.
      korean: 왜 자유로운 근무랑 안전망 중에 하나만 골라야 하는지 모르겠어.
      notes:
        - phrase: a safety net
          meaning: 안전망
          explanation: 곡예사 밑에 치는 그물에서 온 말로, 실업 급여 같은 보호 제도를 가리켜요.
    - id: s-6921-08
      speaker: Tanya
      english: It doesn't, so come and say that at the drivers' meeting on Sunday.
      korean: 그럴 필요 없지. 그러니까 일요일 기사 모임에 와서 그 얘기 해.

- id: d-6922
  level: B2
  topic: Current Events
  title: Did the sugar tax work?
  voices: { Glenn: male, Mira: female }
  sentences:
    - id: s-6922-00
      speaker: Glenn
      english: The soda tax raised far less than predicted, so it's obviously been a flop.
      korean: 탄산음료세가 예상보다 훨씬 덜 걷혔대. 누가 봐도 실패지.
      notes:
        - phrase: a flop
          meaning: 완전한 실패작
          explanation: 기대를 모았다가 망한 영화, 제품, 정책에 써요.
    - id: s-6922-01
      speaker: Mira
      english: On the contrary, manufacturers cut the sugar so they wouldn't have to pay it.
      korean: 오히려 반대야. 제조사들이 세금 안 내려고 설탕을 줄였거든.
      notes:
        - phrase: On the contrary
          meaning: 오히려 그 반대로
          explanation: 앞말을 정면으로 부정해요. 다른 면을 덧붙이는 on the other hand와 달라요.
    - id: s-6922-02
      speaker: Glenn
      english: So you're telling me it succeeded precisely because companies avoided it?
      korean: 그러니까 기업들이 세금을 피해서 성공했다는 거야?
    - id: s-6922-03
      speaker: Mira
      english: Yes, and you've been drinking the new recipe for a year without noticing.
      korean: 응, 넌 바뀐 맛을 1년째 모르고 마시고 있고.

- id: d-6923
  level: B2
  topic: Current Events
  title: Who gets the ticket?
  voices: { Officer: female, Passenger: male }
  sentences:
    - id: s-6923-00
      speaker: Officer
      english: This driverless taxi just ran a red light, and I'm not sure who to ticket.
      korean: 이 무인 택시가 방금 신호를 위반했는데 누구한테 딱지를 떼야 할지 모르겠네요.
      notes:
        - phrase: ran a red light
          meaning: 신호를 위반했다
          explanation: 빨간불에 서지 않고 지나가는 것은 run으로 말해요.
    - id: s-6923-01
      speaker: Passenger
      english: Don't look at me, I was in the back seat doing a crossword.
      korean: 저는 아니에요. 뒷자리에서 낱말 퍼즐 하고 있었어요.
    - id: s-6923-02
      speaker: Officer
      english: The law assumes there's a driver, and it hasn't caught up with these things yet.
      korean: 법은 운전자가 있다고 전제하는데 아직 이런 차를 못 따라왔어요.
      notes:
        - phrase: caught up with
          meaning: ~을 따라잡았다
          explanation: 제도가 기술 변화에 뒤처졌다고 할 때 부정문으로 자주 써요.
    - id: s-6923-03
      speaker: Passenger
      english: While you work that out, would you mind if I walked the rest of the way?
      korean: 그거 해결하시는 동안 저는 남은 길 걸어가도 될까요?

- id: d-6924
  level: B2
  topic: Current Events
  title: The last reporter in town
  voices: { Lois: female, Emmett: male }
  sentences:
    - id: s-6924-00
      speaker: Emmett
      english: I was sorry to hear the paper's folding after a hundred and ten years.
      korean: 신문사가 110년 만에 문을 닫는다니 안타깝네요.
      notes:
        - phrase: folding
          meaning: 폐업하는
          explanation: 우리말 '사업을 접다'처럼 회사가 망해 문을 닫는 것도 fold예요.
    - id: s-6924-01
      speaker: Lois
      english: When I started there were twenty of us, and now I also empty the trash.
      korean: 제가 입사했을 땐 스무 명이었는데 지금은 쓰레기통도 제가 비워요.
    - id: s-6924-02
      speaker: Emmett
      english: I have to confess that I let my subscription lapse years ago.
      korean: 고백하자면 저도 몇 년 전에 구독 연장을 안 했어요.
    - id: s-6924-03
      speaker: Lois
      english: So did everyone else, but it was losing the ads that finished us off.
      korean: 다들 그랬죠. 그래도 결정타는 광고가 끊긴 거였어요.
      notes:
        - phrase: finished us off
          meaning: 우리를 끝장냈다
          explanation: 이미 약해진 상대에게 가해진 마지막 일격을 말해요.
    - id: s-6924-04
      speaker: Emmett
      english: Don't most people get their local news from the neighborhood group these days?
      korean: 요즘은 동네 소식을 대부분 지역 커뮤니티에서 보지 않나요?
    - id: s-6924-05
      speaker: Lois
      english: That's great for lost cats, but nobody there sits through a four-hour budget meeting.
      korean: 잃어버린 고양이 찾기엔 좋죠. 하지만 네 시간짜리 예산 회의를 끝까지 지키는 사람은 없어요.
      notes:
        - phrase: sits through
          meaning: 끝까지 참고 앉아 있다
          explanation: 길고 지루한 회의나 공연을 견딘다는 느낌이에요.
    - id: s-6924-06
      speaker: Emmett
      english: In all fairness, I doubt many people read your budget stories either.
      korean: 솔직히 말하면 예산 기사도 읽는 사람은 많지 않았을 것 같은데요.
    - id: s-6924-07
      speaker: Lois
      english: They didn't need to, as long as the council knew I was in the room.
      korean: 안 읽어도 됐어요. 제가 그 자리에 있다는 걸 의회가 알기만 하면요.
    - id: s-6924-08
      speaker: Lois
      english: Remember the treasurer who was paying his brother to repair imaginary roads?
      korean: 있지도 않은 도로 보수비를 동생한테 주던 재무 담당관 기억하세요?
    - id: s-6924-09
      speaker: Emmett
      english: Of course, but I thought the police had uncovered that.
      korean: 그럼요. 그런데 그건 경찰이 밝혀낸 줄 알았는데요.
    - id: s-6924-10
      speaker: Lois
      english: It would never have come to light if I hadn't driven out to look for them.
      korean: 제가 그 도로를 찾으러 직접 가 보지 않았으면 영영 안 드러났을 거예요.
      notes:
        - phrase: come to light
          meaning: 드러나다
          explanation: 감춰져 있던 사실이 주어가 돼요. 밝혀내는 쪽은 bring to light예요.
    - id: s-6924-11
      speaker: Emmett
      english: So who's going to keep an eye on them once you're gone?
      korean: 그럼 기자님이 떠나면 누가 그 사람들을 감시하죠?
      notes:
        - phrase: keep an eye on
          meaning: 계속 지켜보다
          explanation: 눈은 둘이지만 이 표현에서는 an eye라고 해요.
    - id: s-6924-12
      speaker: Lois
      english: I've been toying with the idea of a weekly newsletter run from my kitchen.
      korean: 집 부엌에서 주간 뉴스레터를 내 볼까 궁리는 하고 있어요.
      notes:
        - phrase: toying with the idea
          meaning: 막연히 생각해 보는
          explanation: 아직 진지하게 결정하지 않은 구상을 말할 때 써요.
    - id: s-6924-13
      speaker: Emmett
      english: How many paying readers would you need to make a go of it?
      korean: 그걸 꾸려 가려면 유료 독자가 몇 명 필요해요?
    - id: s-6924-14
      speaker: Lois
      english: About six hundred, assuming my car doesn't break down.
      korean: 600명쯤이요. 제 차가 안 퍼진다는 전제하에요.
    - id: s-6924-15
      speaker: Emmett
      english: Put me down for two subscriptions, and leave a sign-up sheet in my barbershop.
      korean: 저는 두 부 신청할게요. 저희 이발소에 신청서도 두고 가세요.
    - id: s-6924-16
      speaker: Lois
      english: You realize that won't stop me from writing about your parking violations.
      korean: 그래도 사장님 불법 주차 기사는 쓸 거라는 거 아시죠.
    - id: s-6924-17
      speaker: Emmett
      english: I'd want my money back if it did.
      korean: 안 쓰시면 제가 환불해 달라고 할 겁니다.

- id: d-6925
  level: B2
  topic: Current Events
  title: A traffic jam in orbit
  voices: { Kenji: male, Astronomer: female }
  sentences:
    - id: s-6925-00
      speaker: Kenji
      english: Space is enormous, so why all the fuss about a few dead satellites?
      korean: 우주는 엄청 넓은데 고장 난 위성 몇 개 갖고 왜 그렇게 난리예요?
      notes:
        - phrase: why all the fuss
          meaning: 왜 그렇게 난리인지
          explanation: 동사 없이 쓰는 구어 표현으로, 반응이 지나치다는 생각이 담겨요.
    - id: s-6925-01
      speaker: Astronomer
      english: The useful orbits are surprisingly crowded, and one collision creates thousands of fragments.
      korean: 쓸 만한 궤도는 의외로 붐비고, 한 번 충돌하면 파편이 수천 개 생겨요.
    - id: s-6925-02
      speaker: Kenji
      english: Surely whoever launched them is responsible for cleaning up the mess.
      korean: 당연히 쏘아 올린 쪽이 치울 책임이 있겠죠.
    - id: s-6925-03
      speaker: Astronomer
      english: Every country agrees that somebody should, and that's as far as it's gotten.
      korean: 누군가는 치워야 한다는 데는 모든 나라가 동의하는데, 딱 거기까지예요.

- id: d-6926
  level: B2
  topic: Current Events
  title: Free subway rides at sixty-five
  voices: { Host: female, Official: male, Mr. Baek: male-2 }
  sentences:
    - id: s-6926-00
      speaker: Host
      english: With the subway deep in the red, should everyone over sixty-five still ride for free?
      korean: 지하철 적자가 심각한데도 65세 이상은 모두 계속 무료로 타야 할까요?
      notes:
        - phrase: in the red
          meaning: 적자인
          explanation: 장부에 손실을 붉은 잉크로 적던 데서 왔어요. 흑자는 in the black이에요.
    - id: s-6926-01
      speaker: Official
      english: The policy was designed when seniors were a tiny fraction of the population.
      korean: 이 제도는 노인이 인구의 극히 일부이던 때 설계됐습니다.
    - id: s-6926-02
      speaker: Official
      english: Now that it's one person in five, the numbers simply don't add up.
      korean: 이제 다섯 명 중 한 명이 되니 도저히 계산이 안 맞습니다.
      notes:
        - phrase: don't add up
          meaning: 계산이 안 맞다
          explanation: 숫자뿐 아니라 이야기의 앞뒤가 안 맞을 때도 써요.
    - id: s-6926-03
      speaker: Mr. Baek
      english: The trains would run whether I was on them or not, so we're being made scapegoats.
      korean: 제가 타든 안 타든 열차는 다닐 테니, 저희가 희생양이 되고 있는 겁니다.
    - id: s-6926-04
      speaker: Mr. Baek
      english: And if people like me stayed home, you'd end up spending it on hospitals instead.
      korean: 그리고 저 같은 사람들이 집에만 있으면 그 돈을 결국 병원비로 쓰게 될 겁니다.
    - id: s-6926-05
      speaker: Official
      english: I don't disagree, but none of those savings ever reach our budget.
      korean: 반대하는 건 아니지만, 그렇게 아낀 돈은 저희 예산으로 한 푼도 안 옵니다.
    - id: s-6926-06
      speaker: Host
      english: Is there any middle ground, such as charging only during rush hour?
      korean: 출퇴근 시간에만 요금을 받는 식의 절충안은 없을까요?
      notes:
        - phrase: middle ground
          meaning: 절충점
          explanation: find와 잘 어울려요. 이미 의견이 같은 부분은 common ground라고 해요.
    - id: s-6926-07
      speaker: Mr. Baek
      english: I could accept that, provided you exempt those who still have to work for a living.
      korean: 아직 생계 때문에 일해야 하는 사람들을 면제해 준다면 받아들일 수 있습니다.

- id: d-6927
  level: B2
  topic: Current Events
  title: Will there be a pension left?
  voices: { Dohyun: male, Elaine: female }
  sentences:
    - id: s-6927-00
      speaker: Dohyun
      english: They say the pension fund could run dry the very year I turn sixty-five.
      korean: 딱 제가 예순다섯 되는 해에 연금 기금이 바닥날 수 있대요.
      notes:
        - phrase: run dry
          meaning: 고갈되다
          explanation: 우물이 마르듯 돈이나 자원이 다 떨어진다는 뜻이에요.
    - id: s-6927-01
      speaker: Elaine
      english: That doesn't mean you'd get nothing, since workers would still be paying in.
      korean: 그렇다고 한 푼도 못 받는 건 아니에요. 그때도 일하는 사람들이 보험료를 내니까요.
    - id: s-6927-02
      speaker: Dohyun
      english: Sure, but there'll be far fewer of them supporting far more of us.
      korean: 그렇지만 훨씬 적은 사람이 훨씬 많은 사람을 부양하게 되잖아요.
    - id: s-6927-03
      speaker: Elaine
      english: It boils down to paying more, getting less, or retiring later.
      korean: 결국 더 내거나, 덜 받거나, 늦게 은퇴하거나예요.
      notes:
        - phrase: boils down to
          meaning: 결국 ~로 요약되다
          explanation: 국물을 졸이면 핵심만 남는 데서 온 표현이에요.
    - id: s-6927-04
      speaker: Dohyun
      english: Then I'd rather they decided now, while I still have time to plan.
      korean: 그럼 제가 아직 대비할 시간이 있는 지금 결정해 주면 좋겠네요.

- id: d-6928
  level: B2
  topic: Current Events
  title: The trouble with boycotts
  voices: { Paige: female, Oscar: male }
  sentences:
    - id: s-6928-00
      speaker: Paige
      english: I'm boycotting that clothing chain after the report on conditions in its factories.
      korean: 공장 노동 환경 보도 보고 나서 그 의류 브랜드 불매 중이야.
    - id: s-6928-01
      speaker: Oscar
      english: I hate to break it to you, but the same group owns the store you switched to.
      korean: 이런 말 해서 미안한데, 네가 갈아탄 가게도 같은 그룹 거야.
      notes:
        - phrase: break it to you
          meaning: 안 좋은 소식을 전하다
          explanation: 상대가 실망할 사실을 알릴 때 I hate to 뒤에 붙여요.
    - id: s-6928-02
      speaker: Paige
      english: You can't be serious, I've been feeling smug about it for three weeks.
      korean: 말도 안 돼, 3주 동안 혼자 뿌듯해했단 말이야.
    - id: s-6928-03
      speaker: Oscar
      english: Besides, if orders dry up, aren't the workers the first ones to suffer?
      korean: 게다가 주문이 끊기면 제일 먼저 피해 보는 건 노동자들 아니야?
    - id: s-6928-04
      speaker: Paige
      english: By that logic, no company could ever be held accountable for anything.
      korean: 그 논리면 어떤 회사한테도 아무 책임을 못 묻겠네.
      notes:
        - phrase: held accountable
          meaning: 책임을 추궁받는
          explanation: hold someone accountable의 수동형으로, 기업이나 권력자에게 자주 써요.
    - id: s-6928-05
      speaker: Oscar
      english: I'm just not convinced that they notice one missing customer.
      korean: 손님 하나 빠진 걸 회사가 알기나 할까 싶어서 그래.
    - id: s-6928-06
      speaker: Paige
      english: What they're afraid of is bad publicity, and it only lasts if people keep talking.
      korean: 걔들이 무서워하는 건 나쁜 여론이고, 그건 사람들이 계속 떠들어야 유지돼.
    - id: s-6928-07
      speaker: Paige
      english: They're counting on the whole thing blowing over by the summer sale.
      korean: 여름 세일쯤이면 다 잠잠해질 거라고 믿고 있을걸.
      notes:
        - phrase: blowing over
          meaning: 잠잠해지는
          explanation: 폭풍이 지나가듯 논란이 저절로 잊히는 것을 말해요.
    - id: s-6928-08
      speaker: Oscar
      english: Has anyone asked the factory workers what they'd like us to do?
      korean: 공장 노동자들한테 우리가 어떻게 하길 바라는지 물어본 사람은 있어?
    - id: s-6928-09
      speaker: Paige
      english: Their union has a list of demands, which I probably should have read first.
      korean: 노조에서 낸 요구안이 있어. 그것부터 읽었어야 했나 봐.

- id: d-6929
  level: B2
  topic: Current Events
  title: Is the bridge safe or not?
  voices: { Reporter: female, Spokesman: male }
  sentences:
    - id: s-6929-00
      speaker: Reporter
      english: When did the department first learn about the cracks in the bridge?
      korean: 해당 부서는 교량 균열을 언제 처음 알았습니까?
    - id: s-6929-01
      speaker: Spokesman
      english: Let me begin by stressing that public safety has always been our top priority.
      korean: 먼저 시민 안전이 언제나 저희의 최우선 과제였음을 강조하고 싶습니다.
    - id: s-6929-02
      speaker: Reporter
      english: I appreciate that, but it doesn't answer my question, so I'll ask it again.
      korean: 말씀은 알겠지만 제 질문에 대한 답은 아니니 다시 묻겠습니다.
    - id: s-6929-03
      speaker: Spokesman
      english: It would be premature to comment while an internal review is under way.
      korean: 내부 조사가 진행 중인 만큼 언급하기엔 이릅니다.
      notes:
        - phrase: under way
          meaning: 진행 중인
          explanation: 조사나 공사가 이미 시작됐다는 뜻의 보도 표현이에요.
    - id: s-6929-04
      speaker: Reporter
      english: I have an inspection report that raised the alarm eighteen months ago.
      korean: 18개월 전에 위험을 경고한 점검 보고서를 제가 갖고 있습니다.
      notes:
        - phrase: raised the alarm
          meaning: 경고했다
          explanation: 위험을 먼저 알아채고 알린다는 뜻이에요. sound the alarm도 같아요.
    - id: s-6929-05
      speaker: Spokesman
      english: I'm aware of that document, and it appears to have fallen through the cracks.
      korean: 그 문서는 알고 있습니다. 처리 과정의 틈새로 누락된 것으로 보입니다.
      notes:
        - phrase: fallen through the cracks
          meaning: 챙기지 못하고 누락된
          explanation: 마룻바닥 틈으로 빠지듯 아무도 맡지 않아 놓친 일을 말해요.
    - id: s-6929-06
      speaker: Reporter
      english: Given the circumstances, would you like to rephrase that?
      korean: 상황이 상황인 만큼, 표현을 바꾸시겠습니까?
    - id: s-6929-07
      speaker: Spokesman
      english: Yes, I would. It should have been acted on, and it wasn't.
      korean: 네, 그러겠습니다. 조치했어야 했는데 하지 않았습니다.
    - id: s-6929-08
      speaker: Reporter
      english: Would you drive your own family across that bridge tonight?
      korean: 오늘 밤 가족을 태우고 그 다리를 건너시겠습니까?
    - id: s-6929-09
      speaker: Spokesman
      english: Nobody will be driving across it, because it's closing at six.
      korean: 아무도 건너지 못할 겁니다. 6시부터 통제하니까요.

- id: d-6930
  level: B2
  topic: Current Events
  title: A word that takes sides
  voices: { Intern: male, Editor: female }
  sentences:
    - id: s-6930-00
      speaker: Intern
      english: Why did you replace "tax reform" with "tax changes" in my headline?
      korean: 제 기사 제목에서 '세제 개혁'을 왜 '세제 변경'으로 바꾸셨어요?
    - id: s-6930-01
      speaker: Editor
      english: Reform is a loaded word, since it implies that the plan is an improvement.
      korean: "'개혁'은 가치 판단이 담긴 말이에요. 그 안이 개선이라는 뜻을 풍기니까요."
      notes:
        - phrase: a loaded word
          meaning: 편향이 실린 말
          explanation: 겉보기엔 중립적이어도 특정한 감정이나 판단을 끌어내는 단어예요.
    - id: s-6930-02
      speaker: Intern
      english: I lifted it straight from the government's press release without a second thought.
      korean: 별생각 없이 정부 보도 자료에서 그대로 가져왔어요.
    - id: s-6930-03
      speaker: Editor
      english: From now on, describe what the plan does and let readers judge for themselves.
      korean: 앞으로는 그 안의 내용을 설명하고 판단은 독자들이 직접 하게 하세요.
